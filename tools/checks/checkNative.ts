import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { version } from '../../package.json';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const API_URL = 'https://api.example.com';
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|e2e|tools|src\/testing|node_modules\/(react-native-web|react-dom|canvaskit-wasm|idb-keyval))\//;

function runReactNative(args: string): string {
  return execFileSync('node_modules/.bin/react-native', args.split(' '), {
    encoding: 'utf8',
    env: { ...process.env, PELMET_API_URL: API_URL },
  });
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNative('config'));
  const libraries = Object.values<{
    name: string;
    platforms: Record<string, unknown>;
  }>(config.dependencies);
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `The ${platform} project was not found`);
    for (const { name, platforms } of libraries) {
      assert(platforms[platform], `${name} does not autolink on ${platform}`);
    }
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

/** Gradle reads the version from package.json, whereas Xcode keeps its own copy. */
function checkIosVersion(): void {
  const project = readFileSync('ios/Pelmet.xcodeproj/project.pbxproj', 'utf8');
  for (const [, marketingVersion] of project.matchAll(
    /MARKETING_VERSION = (.*);/g,
  )) {
    assert.equal(
      marketingVersion,
      version,
      `MARKETING_VERSION must be ${version}, received ${marketingVersion}`,
    );
  }
}

/** A build phase adds the exception for local addresses to debug builds only. */
function checkIosTransportSecurity(): void {
  assert.doesNotMatch(
    readFileSync('ios/Pelmet/Info.plist', 'utf8'),
    /NSAllows\w+<\/key>\s*<true\/>|NSExceptionDomains/,
    'Info.plist must not allow cleartext HTTP',
  );
}

function checkCodegen(): void {
  runReactNative(
    `codegen --platform all --outputPath ${OUTPUT_DIRECTORY}/codegen`,
  );
  console.log('Codegen: generated for both platforms');
}

function listSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sections: { map: { sources: string[] } }[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(path => relative('.', path));
}

function checkReleaseBundle(platform: string): void {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  runReactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${basePath}.js --sourcemap-output ${basePath}.map --assets-dest ${basePath}`,
  );

  const sourcePaths = listSourcePaths(`${basePath}.map`);
  assert(
    sourcePaths.includes('App.tsx'),
    `The ${platform} source map does not list App.tsx`,
  );
  const developmentPaths = sourcePaths.filter(path =>
    DEVELOPMENT_PATH_PATTERN.test(path),
  );
  assert.equal(
    developmentPaths.length,
    0,
    `The ${platform} bundle contains ${developmentPaths.join(', ')}`,
  );
  assert(
    readFileSync(`${basePath}.js`, 'utf8').includes(`apiUrl: "${API_URL}"`),
    `The ${platform} bundle does not inline PELMET_API_URL`,
  );

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  const bytecodeMegabytes = (statSync(`${basePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `Release bundle for ${platform}: ${sourcePaths.length} modules, ${bytecodeMegabytes} MB of bytecode, no development code`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkIosVersion();
checkIosTransportSecurity();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
