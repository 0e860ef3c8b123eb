import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFirebaseFiles } from './findFirebaseFiles';

let projectRoot: string;

function createFile(name: string) {
  const filePath = path.join(projectRoot, name);
  writeFileSync(filePath, '');
  return filePath;
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'wend-firebase-'));
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

it('finds nothing in a project without Firebase', () => {
  expect(findFirebaseFiles(projectRoot, {})).toBeUndefined();
});

it('takes the paths from the file variables of EAS', () => {
  const android = createFile('first');
  const ios = createFile('second');

  const files = findFirebaseFiles(projectRoot, {
    GOOGLE_SERVICES_JSON: android,
    GOOGLE_SERVICE_INFO_PLIST: ios,
  });

  expect(files).toEqual({ android, ios });
});

it('names the missing file when only one exists', () => {
  createFile('google-services.json');

  expect(() => findFirebaseFiles(projectRoot, {})).toThrow(
    'GoogleService-Info.plist',
  );
});

it('rejects a variable that names no file', () => {
  expect(() =>
    findFirebaseFiles(projectRoot, { GOOGLE_SERVICES_JSON: 'misspelt.json' }),
  ).toThrow('misspelt.json');
});
