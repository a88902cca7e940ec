import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO_ENV } from '../expoEnv';

/** Runs one of the project's own tools, and returns what it printed. */
export const runTool = (args, options) =>
  execFileSync('npx', ['--no', '--', ...args], {
    env: EXPO_ENV,
    encoding: 'utf8',
    stdio: 'pipe',
    ...options,
  });

export function inScratchFolder(task) {
  const folder = mkdtempSync(path.join(tmpdir(), 'thwock-'));
  try {
    return task(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
