import { useState } from 'react';
import { BACKUP_REFUSALS } from '../constants/failures.constants';
import { BackupError } from '../domain/backupFile';
import { withCause } from '../helpers/failure.helper';
import { useOneAtATime } from './useOneAtATime';

/**
 * `run(label, failure, task)` runs one long task on a file at a time. The task is given a function
 * to report its progress with, and may resolve to a message for the player.
 */
export function useFileTask({ crashReports }) {
  const { run: runAlone } = useOneAtATime();
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);

  function problemOf(error, failure) {
    if (error instanceof BackupError) {
      return `${BACKUP_REFUSALS[error.reason]} Nothing has changed.`;
    }
    crashReports.report(error);
    return withCause(failure, error);
  }

  const run = (label, failure, task) =>
    runAlone(async () => {
      setOutcome(null);
      setProgress({ label, share: 0 });
      try {
        const message = await task((share) => setProgress({ label, share }));
        if (message) setOutcome({ message, isProblem: false });
      } catch (error) {
        setOutcome({ message: problemOf(error, failure), isProblem: true });
      }
      setProgress(null);
    });

  return { run, progress, outcome, dismiss: () => setOutcome(null) };
}
