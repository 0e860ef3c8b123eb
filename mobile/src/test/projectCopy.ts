import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(__dirname, '../..');

const BUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'config',
  'package.json',
  'react-native.config.js',
  'src',
  'targets',
];

/** A temporary copy of the app, so that Expo's commands leave the working tree and its `.env` alone. */
export function createProjectCopy(extraFiles: Record<string, string> = {}) {
  const root = mkdtempSync(path.join(tmpdir(), 'wend-prebuild-'));
  for (const name of BUILD_INPUTS) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(root, name), {
      recursive: true,
    });
  }
  for (const [name, content] of Object.entries(extraFiles)) {
    writeFileSync(path.join(root, name), content);
  }
  symlinkSync(
    path.join(MOBILE_DIRECTORY, '../node_modules'),
    path.join(root, 'node_modules'),
  );

  function runCommand(command: string, ...commandArguments: string[]) {
    return execFileSync(
      path.join(root, 'node_modules/.bin', command),
      commandArguments,
      {
        cwd: root,
        encoding: 'utf8',
        stdio: 'pipe',
        env: {
          PATH: process.env.PATH,
          HOME: process.env.HOME,
          NODE_ENV: 'development',
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
      },
    );
  }

  function runAutolinking(command: string, platform: string) {
    return JSON.parse(
      runCommand(
        'expo-modules-autolinking',
        command,
        '--platform',
        platform,
        '--json',
      ),
    );
  }

  return {
    root,
    readFile: (name: string) => readFileSync(path.join(root, name), 'utf8'),
    remove: () => rmSync(root, { recursive: true }),
    runPrebuild: () => runCommand('expo', 'prebuild', '--no-install'),
    listLinkedPackages: (platform: 'android' | 'ios'): string[] => [
      ...Object.keys(
        runAutolinking('react-native-config', platform).dependencies,
      ),
      ...runAutolinking('resolve', platform).modules.map(
        ({ packageName }: { packageName: string }) => packageName,
      ),
    ],
  };
}

export type ProjectCopy = ReturnType<typeof createProjectCopy>;
