import { median, pairs } from 'd3-array';
import Papa from 'papaparse';
import { GRAVITY_MPS2 } from '../../src/domain/motion/samples';
import { SLOWEST_STEP_MS } from '../../src/domain/motion/sensorWatch';
import { lengthOf } from '../../src/domain/motion/vector';

const TURN_COLUMNS = ['gx', 'gy', 'gz'];
const ACCELERATION_COLUMNS = ['ax', 'ay', 'az'];
const HAND_COLUMNS = ['px', 'py', 'pz'];
const NEEDED_COLUMNS = ['t_ms', ...TURN_COLUMNS];

const MAX_RAD_S = 100;
const SHORTEST_STEP_MS = 0.5;
const NUMBERS = {
  '.': /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/,
  ',': /^[+-]?(\d+,?\d*|,\d+)(e[+-]?\d+)?$/,
};

export class RecordingError extends Error {}

const badLine = (line, problem) => new RecordingError(`line ${line}: ${problem}`);

/** The rows from the header on, each with its line. A title above the header is passed over. */
function rowsOf(fileText) {
  const lines = fileText.toLowerCase().split(/\r\n?|\n/);
  const titleLines = Math.max(
    0,
    lines.findIndex((line) => NEEDED_COLUMNS.every((column) => line.includes(column))),
  );
  const { data, errors } = Papa.parse(lines.slice(titleLines).join('\n'), {
    // Empty rows and decimal commas would throw the guess off, so it goes by the header alone.
    delimiter: Papa.parse(lines[titleLines]).meta.delimiter,
    transform: (cell) => cell.trim(),
  });
  if (errors.length > 0) throw badLine(titleLines + errors[0].row + 1, errors[0].message);
  return data
    .map((cells, index) => ({ cells, line: titleLines + index + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
}

// A file has one decimal mark, so that 1,250 is never read two ways.
function decimalMarkOf(rows, columns) {
  const hasComma = ({ cells }) =>
    TURN_COLUMNS.some((name) => cells[columns.indexOf(name)]?.includes(','));
  return rows.some(hasComma) ? ',' : '.';
}

function sampleOf({ cells, line }, columns, mark) {
  const cellOf = (column) => cells[columns.indexOf(column)] ?? '';
  function numberOf(column) {
    if (NUMBERS[mark].test(cellOf(column))) return Number(cellOf(column).replace(mark, '.'));
    throw badLine(
      line,
      `${column} is "${cellOf(column)}", but must be a number such as 1${mark}25`,
    );
  }
  function vectorOf(names) {
    const [x, y, z] = names.map(numberOf);
    return { x, y, z };
  }

  if (cells.slice(columns.length).some(Boolean)) {
    throw badLine(line, 'it has more values than the header has columns');
  }
  const sample = { tMs: numberOf('t_ms'), turn: vectorOf(TURN_COLUMNS) };
  if (lengthOf(sample.turn) > MAX_RAD_S) {
    throw badLine(line, `it turns at over ${MAX_RAD_S} rad/s. Is the file in degrees?`);
  }
  if (ACCELERATION_COLUMNS.some(cellOf)) sample.acceleration = vectorOf(ACCELERATION_COLUMNS);
  if (HAND_COLUMNS.every(cellOf)) sample.trueHand = vectorOf(HAND_COLUMNS);
  return sample;
}

function checkTimes(samples, rows) {
  const stepsMs = pairs(samples, (before, after) => after.tMs - before.tMs);
  const backwards = stepsMs.findIndex((stepMs) => stepMs < 0);
  if (backwards >= 0) {
    throw badLine(rows[backwards + 1].line, 't_ms is earlier than in the row before');
  }

  const stepMs = median(stepsMs.filter(Boolean));
  if (stepMs < SHORTEST_STEP_MS || stepMs > SLOWEST_STEP_MS) {
    throw badLine(
      rows[1].line,
      `samples are ${Number(stepMs.toPrecision(2))} ms apart, but must be ${SHORTEST_STEP_MS} to ${SLOWEST_STEP_MS}. Is t_ms in milliseconds?`,
    );
  }
}

function checkAccelerations(samples, rows) {
  if (!samples.some((sample) => sample.acceleration)) return;
  const lacking = samples.findIndex((sample) => !sample.acceleration);
  if (lacking >= 0) {
    throw badLine(rows[lacking].line, 'ax, ay and az are empty, but other rows have them');
  }
  if (median(samples, (sample) => lengthOf(sample.acceleration)) < GRAVITY_MPS2 / 3) {
    throw badLine(
      rows[0].line,
      'ax, ay and az are too small to be m/s² with gravity. Is the file in g?',
    );
  }
}

/** Reads the CSV format in docs/recordings.md. Throws a RecordingError that names the line. */
export function parseRecording(text) {
  const [header, ...rows] = rowsOf(text);
  if (!header) throw badLine(1, 'the file is empty');
  const columns = header.cells;
  if (NEEDED_COLUMNS.some((needed) => columns.filter((column) => column === needed).length !== 1)) {
    throw badLine(
      header.line,
      `the header must be UTF-8 text that names ${NEEDED_COLUMNS.join(', ')}, once each`,
    );
  }
  if (rows.length === 0) throw badLine(header.line, 'no samples follow the header');

  const mark = decimalMarkOf(rows, columns);
  const samples = rows.map((row) => sampleOf(row, columns, mark));
  checkTimes(samples, rows);
  checkAccelerations(samples, rows);
  return samples;
}

export const csvOfSamples = (samples) =>
  Papa.unparse({
    fields: [...NEEDED_COLUMNS, ...ACCELERATION_COLUMNS],
    data: samples.map(({ tMs, turn, acceleration }) => [
      tMs,
      ...[turn, acceleration].flatMap(({ x, y, z }) => [x, y, z]),
    ]),
  });
