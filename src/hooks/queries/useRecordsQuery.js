import { KEYS } from '../../constants/queries.constants';
import { selectRecords } from '../../database/swings.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useRecordsQuery = () => useDatabaseQuery(KEYS.records, selectRecords);
