import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { median, quantile } from 'd3-array';
import { z } from 'zod';
import { mirrored, turnedOver } from '../dev/motion/motion';
import { AUTO, isTouchStroke } from '../src/domain/sports';
import { bareRuleSwingsIn } from './recordings/bareRule';
import { readRecording, readText, reportingMistakes, UsageError } from './recordings/commandLine';
import { pathErrorCmOf } from './recordings/handPath';
import { swingsIn } from './recordings/headlessSession';
import { missesOf } from './recordings/limits';
import { countScoresOf, matchedSwings, namedRightOf } from './recordings/scoring';
import { printTable } from './table';

// What Auto should call a file's strokes in tennis. It cannot tell the others.
const NAMES = { forehand: 'forehand', backhand: 'backhand', serve: 'serve', overhead: 'serve' };

const manifestSchema = z.object({
  recordings: z.array(
    z.object({
      file: z.string(),
      stroke: z.string().default('none'),
      modelLabelledPeaksMs: z.array(z.number()).default([]),
    }),
  ),
});

function readManifest(file) {
  const text = readText(file);
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new UsageError(`${file}: ${error.message}`);
  }
}

async function playFile(folder, { file, stroke, modelLabelledPeaksMs: labelsMs }) {
  const samples = readRecording(path.join(folder, file));
  const pick = isTouchStroke(stroke) ? stroke : AUTO;
  const resultOf = (swings) => ({ labelsMs, name: NAMES[stroke], samples, swings });

  return {
    bare: resultOf(bareRuleSwingsIn(samples)),
    ours: resultOf(await swingsIn(samples, { pick })),
    mirrored: resultOf(await swingsIn(samples.map(mirrored), { pick, settings: { hand: 'left' } })),
    turnedOver: resultOf(await swingsIn(samples.map(turnedOver), { pick })),
  };
}

function scoresOf(files) {
  const resultsOf = (play) => files.map((file) => file[play]);
  const pathErrorsCm = resultsOf('ours')
    .filter(({ samples }) => samples.every((sample) => sample.trueHand))
    .flatMap((result) =>
      matchedSwings(result).map((swing) => pathErrorCmOf(result.samples, swing)),
    );

  return {
    bare: countScoresOf(resultsOf('bare')),
    ours: {
      ...countScoresOf(resultsOf('ours')),
      'Named right, %': namedRightOf(resultsOf('ours')),
      'Named right when mirrored, %': namedRightOf(resultsOf('mirrored')),
      'Named right with the screen turned over, %': namedRightOf(resultsOf('turnedOver')),
      'Path error, median cm': median(pathErrorsCm),
      'Path error, 9 in 10 cm': quantile(pathErrorsCm, 0.9),
    },
  };
}

const textOf = (score) => (score === undefined ? '-' : Number(score.toFixed(1)));

function report(set, files) {
  const { bare, ours } = scoresOf(files);
  console.log();
  printTable(
    Object.keys(ours)
      .filter((measure) => ours[measure] !== undefined)
      .map((measure) => ({
        [`[${set}]`]: measure,
        'Bare rule': textOf(bare[measure]),
        Thwock: textOf(ours[measure]),
      })),
  );

  for (const miss of missesOf(set, ours)) {
    console.error(miss);
    process.exitCode = 1;
  }
}

reportingMistakes(async () => {
  const [folder] = parseArgs({ allowPositionals: true }).positionals;
  if (!folder) throw new UsageError('Usage: npm run score -- DIR');
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`${folder}: there is no such folder`);
  }

  const manifests = readdirSync(folder, { recursive: true })
    .filter((file) => path.basename(file) === 'manifest.json')
    .map((file) => path.join(folder, file))
    .sort();
  if (manifests.length === 0) throw new UsageError(`${folder}: it holds no manifest.json`);

  const all = [];
  for (const manifest of manifests) {
    const setFolder = path.resolve(path.dirname(manifest));
    const files = [];
    for (const recording of readManifest(manifest).recordings) {
      files.push(await playFile(setFolder, recording));
    }
    report(path.basename(setFolder), files);
    all.push(...files);
  }
  report('all', all);
});
