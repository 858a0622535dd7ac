/** Fails when `npm run generate:api` changes the OpenAPI file or the client. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/services/api/generated/index.ts',
  'src/services/api/generated/responseValidator.ts',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Out of date, now regenerated: ${stalePaths.join(', ')}. Commit the changes.`);
  process.exitCode = 1;
}
