import { KEYS } from '../../constants/queries.constants';
import { selectOwnSounds } from '../../database/sounds.sql';
import { useCore } from '../useCore';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useOwnSoundsQuery() {
  const { soundFiles } = useCore().services;
  return useDatabaseQuery(KEYS.ownSounds, (db) => selectOwnSounds(db, soundFiles));
}
