import { FAILURES } from '../constants/failures.constants';
import { useCore } from './useCore';

/** `write(work, onSaved)` runs one transaction. If it fails, the player is told instead. */
export function useWrite() {
  const { database, fail } = useCore();
  return (work, onSaved) =>
    database.write(work).then(onSaved, (error) => fail(FAILURES.change, error));
}
