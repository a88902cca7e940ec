/** Tags a statement. Each interpolated value is bound as a parameter, so text stays text. */
export const sql = (parts, ...params) => ({ text: parts.join('?'), params });

/** SQLite gives booleans back as 0 and 1. Makes a mapper that restores the named ones. */
export const withBooleans =
  (...columns) =>
  (row) => ({
    ...row,
    ...Object.fromEntries(columns.map((column) => [column, row[column] === 1])),
  });

export const PAGE_SIZE = 30;

/** Lists are paged by row number, newest first. This cursor lies before the first page. */
export const FIRST_CURSOR = Number.MAX_SAFE_INTEGER;
