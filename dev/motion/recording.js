import Papa from 'papaparse';
import { lengthOf } from '../../src/domain/math';
import { turnRateAt } from '../../src/domain/replay/resample';
import { scaled, upAfter } from './gravity';

const TURN_COLUMNS = ['t_ms', 'gx', 'gy', 'gz'];
const GRAVITY_COLUMNS = ['ax', 'ay', 'az'];
const MAX_RAD_S = 100;
const STEP_LIMITS_MS = { min: 0.5, max: 250 };
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/;

export class RecordingError extends Error {}

const badLine = (line, problem) => new RecordingError(`line ${line}: ${problem}`);

function rowsOf(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(text, {
    // Empty rows would throw the guess off, but are kept below so that line numbers stay true.
    delimiter: Papa.parse(text, { preview: 10, skipEmptyLines: 'greedy' }).meta.delimiter,
    transform: (cell) => cell.trim().toLowerCase(),
  });
  if (errors.length > 0) throw badLine(errors[0].row + 1, errors[0].message);
  return data
    .map((cells, index) => ({ cells, line: index + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
}

function sampleOf({ cells, line }, columns) {
  const cellOf = (column) => cells[columns.indexOf(column)] ?? '';
  const numberOf = (column) => {
    if (NUMBER.test(cellOf(column))) return Number(cellOf(column));
    throw badLine(line, `${column} is "${cellOf(column)}", but must be a number such as 1.25`);
  };
  if (cells.slice(columns.length).some(Boolean)) {
    throw badLine(line, 'it has more values than the header has columns');
  }

  const [tMs, x, y, z] = TURN_COLUMNS.map(numberOf);
  if (lengthOf({ x, y, z }) > MAX_RAD_S) {
    throw badLine(line, `it turns at over ${MAX_RAD_S} rad/s. Is the file in degrees?`);
  }
  if (!GRAVITY_COLUMNS.every(cellOf)) return { tMs, x, y, z };

  const [ax, ay, az] = GRAVITY_COLUMNS.map(numberOf);
  return { tMs, x, y, z, acceleration: { x: ax, y: ay, z: az } };
}

/** Reads the CSV format in docs/swing-detection.md. Throws a RecordingError that names the line. */
export function parseRecording(text) {
  const [header, ...rows] = rowsOf(text);
  if (!header) throw badLine(1, 'the file is empty');
  if (TURN_COLUMNS.some((column) => header.cells.filter((cell) => cell === column).length !== 1)) {
    throw badLine(
      header.line,
      `the first row must be UTF-8 text that names ${TURN_COLUMNS.join(', ')}, once each`,
    );
  }
  if (rows.length === 0) throw badLine(header.line, 'no samples follow the header');

  const samples = rows.map((row) => sampleOf(row, header.cells));
  const backwards = samples.findIndex((sample, index) => sample.tMs < samples[index - 1]?.tMs);
  if (backwards >= 0) throw badLine(rows[backwards].line, 't_ms is earlier than in the row before');

  const steps = samples
    .slice(1)
    .map((sample, index) => sample.tMs - samples[index].tMs)
    .filter(Boolean);
  const stepMs = steps.sort((a, b) => a - b)[Math.floor(steps.length / 2)];
  if (stepMs < STEP_LIMITS_MS.min || stepMs > STEP_LIMITS_MS.max) {
    throw badLine(
      rows[1].line,
      `samples are ${stepMs.toPrecision(2)} ms apart. Is t_ms in milliseconds?`,
    );
  }
  return samples;
}

// The accelerometer shows "up" only at rest, so work back from the first moment of rest.
function startUpOf(samples) {
  const restIndex = samples.findIndex((sample) => sample.acceleration && lengthOf(sample) < 0.3);
  if (restIndex < 0) return undefined;

  const { acceleration } = samples[restIndex];
  let up = scaled(acceleration, 1 / lengthOf(acceleration));
  for (let index = restIndex; index > 0; index -= 1) {
    up = upAfter(up, samples[index], (samples[index - 1].tMs - samples[index].tMs) / 1000);
  }
  return up;
}

export const motionOfRecording = (samples) => ({
  durationMs: samples.at(-1).tMs - samples[0].tMs,
  startUp: startUpOf(samples),
  at: (tMs) => turnRateAt(samples, samples[0].tMs + tMs),
});
