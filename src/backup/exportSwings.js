import dayjs from 'dayjs';
import Papa from 'papaparse';
import {
  SPIN_LABELS,
  SPORT_LABELS,
  STROKE_LABELS,
  UNIT_LABELS,
} from '../constants/labels.constants';
import { selectTotals } from '../database/days.sql';
import { selectSwingsToExport } from '../database/swings.sql';
import { SESSION_KINDS } from '../domain/sessionKinds';
import { shownSpeedOf } from '../domain/swing/units';
import { currentAccess, currentSettings } from '../stores/current';
import { saveToPickedFolder } from './databaseFiles';

const ROWS_AT_A_TIME = 1000;
// Without this mark, Excel does not take the file for UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

const yesOrNo = (isSo) => (isSo ? 'Yes' : 'No');

// Whole numbers read the same in a spreadsheet of any country.
const wholeOrBlank = (degrees) => (degrees === null ? '' : Math.round(degrees));

const COLUMNS = {
  Date: (swing) => swing.date,
  Time: (swing) => dayjs(swing.at).format('HH:mm:ss'),
  Sport: (swing) => SPORT_LABELS[swing.sport],
  Mode: (swing) => SESSION_KINDS[swing.kind].label,
  Workout: (swing) => swing.workoutName,
  Stroke: (swing) => STROKE_LABELS[swing.stroke],
  Spin: (swing) => SPIN_LABELS[swing.spin],
  Hit: (swing) => (SESSION_KINDS[swing.kind].hasHits ? yesOrNo(swing.hit) : ''),
};

const measureColumnsIn = (units) => ({
  [`Ball speed (${UNIT_LABELS[units]})`]: (swing) => shownSpeedOf(swing, units),
  [`Racket speed (${UNIT_LABELS[units]})`]: (swing) => shownSpeedOf(swing, units, 'headSpeedMps'),
  'Speeds are at least this': (swing) => yesOrNo(swing.saturated),
  'Path (degrees up)': (swing) => wholeOrBlank(swing.pathDeg),
  'Face (degrees open)': (swing) => wholeOrBlank(swing.faceDeg),
});

const linesOf = (rows) => `${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;

/** Resolves to the CSV's name, or to null if the player picked no folder. */
export function exportSwings(core, onProgress) {
  const { services, database } = core;
  const columns = {
    ...COLUMNS,
    ...(currentAccess(core).speeds && measureColumnsIn(currentSettings(core).units)),
  };
  const rowOf = (swing) => Object.values(columns).map((cellOf) => cellOf(swing));
  const readAfter = (position) =>
    database.read((db) => selectSwingsToExport(db, { position, count: ROWS_AT_A_TIME }));

  return saveToPickedFolder(
    services,
    { prefix: 'thwock-swings', extension: 'csv' },
    async (file) => {
      const { swings: total } = await database.read(selectTotals);
      services.dataFiles.append(file, BYTE_ORDER_MARK + linesOf([Object.keys(columns)]));

      let written = 0;
      for (
        let swings = await readAfter(0);
        swings.length > 0;
        swings = await readAfter(swings.at(-1).position)
      ) {
        services.dataFiles.append(file, linesOf(swings.map(rowOf)));
        written += swings.length;
        onProgress(written / total);
      }
    },
  );
}
