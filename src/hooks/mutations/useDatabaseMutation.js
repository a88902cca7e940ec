import { useMutation } from '@tanstack/react-query';
import { FAILURES } from '../../constants/failures.constants';
import { useCore } from '../useCore';

/** Gives `mutate(input, { onSuccess })`, which runs `work(db, input)` as one transaction. */
export function useDatabaseMutation(work) {
  const { database, fail } = useCore();

  return useMutation({
    mutationFn: (input) => database.write((db) => work(db, input)),
    onError: (error) => fail(FAILURES.change, error),
    networkMode: 'always',
  }).mutate;
}
