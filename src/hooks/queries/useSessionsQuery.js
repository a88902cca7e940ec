import { KEYS } from '../../constants/queries.constants';
import { selectSessionPage } from '../../database/sessions.sql';
import { usePagedQuery } from './useDatabaseQuery';

export const useSessionsQuery = () => usePagedQuery(KEYS.sessions, selectSessionPage);
