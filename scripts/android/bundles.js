import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inScratchFolder, runTool } from './tools';

const LOADER = 'scripts/android/loadBundle.js';

/** The release as Hermes bytecode, and the source files that went into it. */
export const exportRelease = () =>
  inScratchFolder((folder) => {
    runTool(['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', folder]);
    const [file] = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.hbc'));
    const bundle = path.join(folder, file);
    return {
      bytecode: readFileSync(bundle),
      sources: JSON.parse(readFileSync(`${bundle}.map`)).sources,
    };
  });

/** Bundles `entry` as a release, and loads it with only the globals that a phone has. */
export const loadAsPhone = (entry) =>
  inScratchFolder((folder) => {
    const bundle = path.join(folder, 'bundle.js');
    runTool([
      'expo',
      'export:embed',
      '--platform',
      'android',
      '--dev',
      'false',
      '--entry-file',
      path.resolve(entry),
      '--bundle-output',
      bundle,
    ]);
    const { status, stdout } = spawnSync('node', [LOADER, bundle], { encoding: 'utf8' });
    return {
      loads: status === 0,
      evaluatesThree: stdout.includes('three.js was evaluated'),
      output: stdout,
    };
  });
