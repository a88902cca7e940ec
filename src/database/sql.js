class Statement {
  constructor(text, params) {
    this.text = text;
    this.params = params;
  }
}

const asStatement = (value) => (value instanceof Statement ? value : new Statement('?', [value]));

/**
 * Tags a statement. Each interpolated value is bound as a parameter, so text stays text. Only
 * another tagged statement goes in as SQL.
 */
export function sql(parts, ...values) {
  const inner = values.map(asStatement);
  return new Statement(
    parts.map((part, index) => part + (inner[index]?.text ?? '')).join(''),
    inner.flatMap(({ params }) => params),
  );
}

/** A condition that applies only when `isWanted`. */
export const when = (isWanted, condition) => (isWanted ? condition : sql`TRUE`);

/** SQLite gives booleans back as 0 and 1. Makes a mapper that restores the named ones. */
export const withBooleans =
  (...columns) =>
  (row) => ({
    ...row,
    ...Object.fromEntries(
      columns.map((column) => [column, row[column] === null ? null : row[column] === 1]),
    ),
  });

/** The tables say `Ms` for metres a second. In code that means milliseconds. */
export const SPEED_COLUMNS = sql`headSpeedMs AS headSpeedMps, ballSpeedMs AS ballSpeedMps, saturated`;

export const PAGE_SIZE = 30;

/** A page of a list starts after the last row of the page before. This lies before them all. */
export const BEFORE_FIRST_ROW = { number: Number.MAX_SAFE_INTEGER, starred: true };
