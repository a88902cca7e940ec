import { View } from 'react-native';
import { DeleteAction } from '../../components/DeleteAction';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SwingSummary } from '../../components/Session/SwingSummary';
import { sessionDetailOf, sessionTitleOf } from '../../components/Stats/sessionText';
import { TopBar } from '../../components/TopBar';
import { formatSpeed, strokeNameOf } from '../../helpers/format.helper';
import { useDeleteSession } from '../../hooks/mutations/useDeleteSession';
import { useDeleteSwing } from '../../hooks/mutations/useDeleteSwing';
import { useSessionSwingsQuery } from '../../hooks/queries/useSessionSwingsQuery';
import { useAccess } from '../../hooks/useAccess';
import { useLeave } from '../../hooks/useLeave';
import { useSettings } from '../../hooks/useSettings';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { space } from '../../theme';

const WHAT_FOLLOWS = 'Your totals, streaks and records will follow. This can’t be undone.';

export function PastSessionScreen({ route }) {
  const { session } = route.params;
  const query = useSessionSwingsQuery(session);
  const swings = query.data ?? [];
  const { speeds: showsSpeeds } = useAccess();
  const { units } = useSettings().settings;
  const { formatMoment } = useTimeFormat();
  const deleteSession = useDeleteSession();
  const deleteSwing = useDeleteSwing();
  const leave = useLeave();
  const isLastSwing = swings.length === 1;

  const header = swings.length > 0 && (
    <View style={{ gap: space.md }}>
      <Note>{sessionDetailOf(session, formatMoment)}</Note>
      <SwingSummary session={session} swings={swings} showsSpeeds={showsSpeeds} />
    </View>
  );

  const rowOf = (swing, index) => (
    <ListRow
      title={`${index + 1}. ${strokeNameOf(swing)}`}
      right={showsSpeeds && <Note>{formatSpeed(swing, units)}</Note>}
      action={
        <DeleteAction
          name={`swing ${index + 1}`}
          title={`Delete swing ${index + 1}?`}
          message={isLastSwing ? `The session goes with it. ${WHAT_FOLLOWS}` : WHAT_FOLLOWS}
          onDelete={() => deleteSwing(swing, { onSuccess: () => isLastSwing && leave() })}
        />
      }
    />
  );

  return (
    <Screen>
      <TopBar title={sessionTitleOf(session)}>
        <DeleteAction
          name="session"
          title="Delete this session?"
          message={WHAT_FOLLOWS}
          onDelete={() => deleteSession(session.number, { onSuccess: leave })}
        />
      </TopBar>
      <PagedList query={query} header={header} empty={null} renderRow={rowOf} />
    </Screen>
  );
}
