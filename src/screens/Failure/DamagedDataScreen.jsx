import { useState } from 'react';
import { commitStaged, setDamagedAside, stageEmptyDatabase } from '../../backup/stageRestore';
import { ActionButton } from '../../components/ActionButton';
import { FileTaskDialog } from '../../components/Backup/FileTaskDialog';
import { RestoreOffer } from '../../components/Backup/RestoreOffer';
import { Confirmation } from '../../components/Confirmation';
import { Placeholder } from '../../components/Placeholder';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { FAILURES } from '../../constants/failures.constants';
import { useFileTask } from '../../hooks/useFileTask';
import { useRestore } from '../../hooks/useRestore';

export function DamagedDataScreen({ services, opensInPart, onReopen }) {
  const [isAsking, setIsAsking] = useState(false);
  const task = useFileTask(services);
  const restore = useRestore(services, task, {
    beforeCommit: () => setDamagedAside(services),
    onCommitted: onReopen,
  });

  const startAfresh = () =>
    task.run('Starting afresh', FAILURES.restore, async () => {
      setIsAsking(false);
      await setDamagedAside(services);
      await stageEmptyDatabase(services);
      await commitStaged(services);
      await onReopen();
    });

  return (
    <Screen>
      <ScreenBody>
        <Placeholder
          icon="database-alert"
          title="Your saved data is damaged"
          message="Part of the file that holds your practice can’t be read. Restore a backup or start afresh. Either way, the damaged file is kept aside."
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton onPress={restore.pick}>Restore a backup</ActionButton>
        <ActionButton mode="outlined" onPress={() => setIsAsking(true)}>
          Start afresh
        </ActionButton>
        {opensInPart && (
          <ActionButton mode="text" onPress={() => onReopen()}>
            Use what still works
          </ActionButton>
        )}
      </ScreenFooter>
      <FileTaskDialog task={task} />
      <RestoreOffer restore={restore} />
      {isAsking && (
        <Confirmation
          title="Start with no history?"
          message="Your swings, replays, own workouts and own sounds will be gone from the app. Your settings and Pro stay."
          confirmLabel="Start afresh"
          onConfirm={startAfresh}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
