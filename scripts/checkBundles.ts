import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_OFFLINE_ENVIRONMENT } from './expoEnvironment';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/mobile/index.ts';
const DEV_SOURCE_PATTERN =
  /^\/mobile\/(dev|e2e|src\/test)\/|\/node_modules\/(maplibre-gl|sql\.js)\//;

/** A release fails to build without these. The bundles are never run. */
const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.bundle-check',
};

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler =
    process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    'expo',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: 'mobile',
      env: {
        ...process.env,
        ...EXPO_OFFLINE_ENVIRONMENT,
        ...RELEASE_ENVIRONMENT,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readBundleSources(
  outputDirectory: string,
  platform: string,
): string[] {
  const bundleDirectory = path.join(
    outputDirectory,
    '_expo/static/js',
    platform,
  );
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
          .sources,
    );
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `The ${platform} source map does not list ${ENTRY_SOURCE}.`,
    );
  }
  const devSources = sources.filter((source) =>
    DEV_SOURCE_PATTERN.test(source),
  );
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${devSources.join('\n')}`,
    );
  }
  console.log(
    `The ${platform} bundle has ${sources.length} modules, none from dev/.`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wend-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkSources(platform, readBundleSources(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
