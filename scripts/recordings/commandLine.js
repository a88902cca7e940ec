import { readFileSync, statSync } from 'node:fs';
import { hasOwnAcceleration, samplesOfRecording } from '../../dev/motion/playback';
import { parseRecording, RecordingError } from '../../dev/motion/recording';

const MAX_FILE_MB = 100;

// A reader such as `head` closes the pipe when it has enough.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

/** A mistake by whoever typed the command. It gets a message and no stack trace. */
export class UsageError extends Error {}

export function readText(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UsageError(`${file}: there is no such file`);
  if (stats.size > MAX_FILE_MB * 1e6) {
    throw new UsageError(`${file}: it is over the limit of ${MAX_FILE_MB} MB`);
  }
  return new TextDecoder().decode(readFileSync(file));
}

export function readRecording(file) {
  try {
    const recording = parseRecording(readText(file));
    if (!hasOwnAcceleration(recording)) {
      console.error(`${file}: it has no acceleration, so names and paths are a modelled arm's`);
    }
    return samplesOfRecording(recording);
  } catch (error) {
    throw error instanceof RecordingError ? new UsageError(`${file}: ${error.message}`) : error;
  }
}

/** Runs `task`, and turns a mistake in its input into a message and a failing exit code. */
export async function reportingMistakes(task) {
  try {
    await task();
  } catch (error) {
    if (!(error instanceof UsageError || error.code?.startsWith('ERR_PARSE_ARGS'))) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
