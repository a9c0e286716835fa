import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const { version: workletsVersion } = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

async function transformWorklets(source, filename) {
  // Loading Babel takes longer than a build in which every file is cached.
  const { transformAsync } = await import('@babel/core');
  const { code } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  return code;
}

/** Applies the worklets Babel plugin, caching each result in `cacheDirectory`. */
export function createWorkletsPlugin(cacheDirectory) {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /^(?!.*\/node_modules\/).*\.tsx?$/,
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(source, filename) {
        const cacheKey = createHash('sha256')
          .update([workletsVersion, filename, source].join('\0'))
          .digest('hex');
        const cachePath = join(cacheDirectory, cacheKey);
        if (!existsSync(cachePath)) {
          writeFileSync(cachePath, await transformWorklets(source, filename));
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
