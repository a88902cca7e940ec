import { DeleteAction } from '../../components/DeleteAction';
import { QueryResult } from '../../components/QueryResult';
import { RenameAction } from '../../components/Replays/RenameAction';
import { ReplayBody } from '../../components/Replays/ReplayBody';
import { StarAction } from '../../components/Replays/StarAction';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { deleteReplay } from '../../database/replays.sql';
import { useReplayQuery } from '../../hooks/queries/useReplayQuery';
import { useAccess } from '../../hooks/useAccess';
import { useLeave } from '../../hooks/useLeave';
import { useWrite } from '../../hooks/useWrite';

export function ViewerScreen({ route }) {
  const { id, keepsSpeeds = false } = route.params;
  const query = useReplayQuery(id);
  const replay = query.data;
  const { speeds, isPro } = useAccess();
  const write = useWrite();
  const leave = useLeave();

  return (
    <Screen>
      <TopBar title={replay?.name}>
        {replay && (
          <>
            <RenameAction replay={replay} />
            <StarAction replay={replay} />
            <DeleteAction
              name={replay.name}
              message={
                isPro
                  ? 'This can’t be undone.'
                  : 'This can’t be undone, and doesn’t give a demo replay back.'
              }
              onDelete={() => write((db) => deleteReplay(db, id), leave)}
            />
          </>
        )}
      </TopBar>
      <QueryResult query={query}>
        {() => replay && <ReplayBody replay={replay} showsSpeeds={speeds || keepsSpeeds} />}
      </QueryResult>
    </Screen>
  );
}
