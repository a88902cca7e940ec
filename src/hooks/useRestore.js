import { useState } from 'react';
import { commitStaged, discardStaged, stageBackup } from '../backup/stageRestore';
import { FAILURES } from '../constants/failures.constants';

/**
 * `pick()` stages a backup, and makes it the `offer`, with any details that `describeLive` adds.
 * `commit()` then swaps it in, after `beforeCommit`, and `cancel()` drops it.
 */
export function useRestore(services, task, { describeLive, beforeCommit, onCommitted }) {
  const [offer, setOffer] = useState(null);

  return {
    offer,

    pick: () =>
      task.run('Checking the backup', FAILURES.restore, async (onProgress) => {
        const backup = await stageBackup(services, onProgress);
        if (backup) setOffer({ ...backup, liveContents: await describeLive?.() });
      }),

    cancel() {
      setOffer(null);
      discardStaged(services).catch(services.crashReports.report);
    },

    commit: () =>
      task.run('Restoring', FAILURES.restore, async () => {
        setOffer(null);
        await beforeCommit?.();
        await commitStaged(services);
        await onCommitted('Your backup is restored.');
      }),
  };
}
