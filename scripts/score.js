import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { STROKES } from '../src/domain/sports';
import { bareRuleSwingsIn } from './recordings/bareRule';
import { readRecording, readText, reportingMistakes, UsageError } from './recordings/commandLine';
import { swingsIn } from './recordings/headlessSession';
import { scoreOf } from './recordings/scoring';
import { printTable } from './table';

const manifestSchema = z.object({
  recordings: z.array(
    z.object({
      file: z.string(),
      // Only volleys and dinks have rules of their own, so any other label plays as a forehand.
      stroke: z.enum(STROKES).catch('forehand'),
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

async function playSet(manifestFile) {
  const results = [];
  for (const { file, stroke, modelLabelledPeaksMs: labelsMs } of readManifest(manifestFile)
    .recordings) {
    const samples = readRecording(path.join(path.dirname(manifestFile), file));
    results.push({
      bare: { labelsMs, swings: bareRuleSwingsIn(samples) },
      ours: { labelsMs, swings: await swingsIn(samples, { stroke }) },
    });
  }
  return results;
}

function printScores(title, results) {
  const bare = scoreOf(results.map((result) => result.bare));
  const ours = scoreOf(results.map((result) => result.ours));
  console.log();
  printTable(
    Object.keys(ours).map((measure) => ({
      [`[${title}]`]: measure,
      'Bare rule': bare[measure],
      Thwock: ours[measure],
    })),
  );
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
    const results = await playSet(manifest);
    printScores(path.basename(path.dirname(manifest)), results);
    all.push(...results);
  }
  printScores('all', all);
});
