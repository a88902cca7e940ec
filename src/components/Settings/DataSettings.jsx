import { exportSwings } from '../../backup/exportSwings';
import { saveBackup } from '../../backup/saveBackup';
import { FAILURES } from '../../constants/failures.constants';
import { selectContents } from '../../database/backup.sql';
import { useCore } from '../../hooks/useCore';
import { useFileTask } from '../../hooks/useFileTask';
import { useRestore } from '../../hooks/useRestore';
import { FileTaskDialog } from '../Backup/FileTaskDialog';
import { RestoreOffer } from '../Backup/RestoreOffer';
import { Chevron, ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

export function DataSettings() {
  const core = useCore();
  const task = useFileTask(core.services);
  const restore = useRestore(core.services, task, {
    describeLive: () => core.database.read(selectContents),
    onCommitted: core.reopen,
  });

  const save = (label, write) =>
    task.run(label, FAILURES.file, async (onProgress) => {
      const name = await write(core, onProgress);
      return name && `${name} is in the folder that you picked.`;
    });

  return (
    <>
      <RowGroup title="Your data">
        <ListRow
          title="Save a backup"
          detail="Everything in one file, for a new phone"
          right={<Chevron />}
          onPress={() => save('Saving your backup', saveBackup)}
        />
        <ListRow
          title="Restore a backup"
          detail="You’ll see what it holds first"
          right={<Chevron />}
          onPress={restore.pick}
        />
        <ListRow
          title="Export swings"
          detail="A CSV file for a spreadsheet"
          right={<Chevron />}
          onPress={() => save('Exporting your swings', exportSwings)}
        />
      </RowGroup>
      <FileTaskDialog task={task} />
      <RestoreOffer restore={restore} />
    </>
  );
}
