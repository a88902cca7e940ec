import { DeleteAction } from '../../components/DeleteAction';
import { QueryResult } from '../../components/QueryResult';
import { RenameAction } from '../../components/RenameAction';
import { ReplayBody } from '../../components/Replays/ReplayBody';
import { StarAction } from '../../components/Replays/StarAction';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { strokeNameOf } from '../../helpers/format.helper';
import { ballSpeedInWords } from '../../helpers/words.helper';
import { useDeleteReplay } from '../../hooks/mutations/useDeleteReplay';
import { useUpdateReplay } from '../../hooks/mutations/useUpdateReplay';
import { useReplayQuery } from '../../hooks/queries/useReplayQuery';
import { useAccess } from '../../hooks/useAccess';
import { useLeave } from '../../hooks/useLeave';
import { useSettings } from '../../hooks/useSettings';
import { useShowsSpeeds } from '../../hooks/useShowsSpeeds';
import { useSpokenOnce } from '../../hooks/useSpokenOnce';

function ReplayActions({ replay }) {
  const { isPro } = useAccess();
  const updateReplay = useUpdateReplay();
  const deleteReplay = useDeleteReplay();
  const leave = useLeave();

  return (
    <>
      <RenameAction
        title="Rename replay"
        name={replay.name}
        onRename={(name, onSuccess) => updateReplay({ ...replay, name }, { onSuccess })}
      />
      <StarAction replay={replay} />
      <DeleteAction
        name={replay.name}
        message={
          isPro
            ? 'This can’t be undone.'
            : 'This can’t be undone, and doesn’t give a demo replay back.'
        }
        onDelete={() => deleteReplay(replay.id, { onSuccess: leave })}
      />
    </>
  );
}

export function ViewerScreen({ route }) {
  const { id, isJustCaptured } = route.params;
  const query = useReplayQuery(id);
  const replay = query.data;
  const { units } = useSettings().settings;
  const showsSpeeds = useShowsSpeeds(route.params);

  useSpokenOnce(
    isJustCaptured && replay && `${strokeNameOf(replay)}. ${ballSpeedInWords(replay, units)}.`,
  );

  return (
    <Screen>
      <TopBar title={replay?.name}>{replay && <ReplayActions replay={replay} />}</TopBar>
      <QueryResult query={query}>
        {() =>
          replay && <ReplayBody key={replay.stroke} replay={replay} showsSpeeds={showsSpeeds} />
        }
      </QueryResult>
    </Screen>
  );
}
