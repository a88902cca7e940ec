import { FIRST_TABLES } from './001-firstTables';

/** Migration N takes the database to format N. Add to the end, and never edit a released one. */
export const MIGRATIONS = [FIRST_TABLES];
