import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/domain/generated/api.ts'];

const previousContents = GENERATED_PATHS.map(path =>
  readFileSync(path, 'utf8'),
);
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(
    `Out of date and now regenerated; commit the result: ${stalePaths.join(
      ', ',
    )}`,
  );
  process.exitCode = 1;
}
