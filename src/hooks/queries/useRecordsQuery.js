import { KEYS } from '../../constants/queries.constants';
import { selectRecords } from '../../database/records.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useRecordsQuery = (sport) =>
  useDatabaseQuery(KEYS.records(sport), (db) => selectRecords(db, sport));
