import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const GENERATED_PATH = 'mobile/src/api/generatedApi.ts';

const currentSource = readFileSync(GENERATED_PATH, 'utf8');
execFileSync('npm', ['run', '--silent', 'generate:api']);

if (readFileSync(GENERATED_PATH, 'utf8') !== currentSource) {
  writeFileSync(GENERATED_PATH, currentSource);
  console.error(
    `${GENERATED_PATH} does not match backend/openapi.json. Run: npm run generate:api`,
  );
  process.exitCode = 1;
}
