import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { replayGpx } from './replay/replayGpx';
import { parseTraceFile } from './replay/parseTraceFile';
import { replayFixes, type ReplayResult } from './replay/replayFixes';

const USAGE = 'usage: npm run replay -- FILE.csv|FILE.gpx [--mode manual|auto]';
const MAX_FILE_SIZE_BYTES = 50_000_000;

function readText(path: string): string {
  // npm runs scripts in the package's directory and keeps the caller's in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', path);
  const stats = statSync(absolutePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(`${absolutePath} is not a file`);
  }
  if (stats.size > MAX_FILE_SIZE_BYTES) {
    throw new Error(
      `${absolutePath} has ${stats.size} bytes; the limit is ${MAX_FILE_SIZE_BYTES}`,
    );
  }
  return readFileSync(absolutePath, 'utf8');
}

async function runReplay(): Promise<ReplayResult> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { mode: { type: 'string', default: 'manual' } },
  });
  const mode = values.mode.toLowerCase();
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  if (mode !== 'manual' && mode !== 'auto') {
    throw new Error(`--mode must be manual or auto, found "${values.mode}"`);
  }
  const [path] = positionals;
  const text = readText(path);
  return /\.gpx$/i.test(path) || /^\s*</.test(text)
    ? replayGpx(text, mode)
    : replayFixes(parseTraceFile(text), mode);
}

runReplay().then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(`replay: ${error.message}`);
    process.exitCode = 1;
  },
);
