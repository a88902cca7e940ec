import { KEYS } from '../../constants/queries.constants';
import { selectDays } from '../../database/days.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useDaysQuery = (span) =>
  useDatabaseQuery(KEYS.days(span), (db) => selectDays(db, span));
