import { SESSION_KINDS } from '../../domain/sessionKinds';
import { formatDuration } from '../../helpers/format.helper';
import { useSessionSwingsQuery } from '../../hooks/queries/useSessionSwingsQuery';
import { useAccess } from '../../hooks/useAccess';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Note } from '../Note';
import { QueryResult } from '../QueryResult';
import { SwingSummary } from '../Session/SwingSummary';
import { Sheet } from '../Sheet';

export const sessionTitleOf = (session) => session.workoutName ?? SESSION_KINDS[session.kind].label;

export function PastSessionSheet({ session, onDismiss }) {
  const swings = useSessionSwingsQuery(session);
  const { formatMoment } = useTimeFormat();
  const { speeds } = useAccess();

  return (
    <Sheet title={sessionTitleOf(session)} onDismiss={onDismiss}>
      <Note>
        {formatMoment(session.startedAt)} · {formatDuration(session.practiceSec)}
      </Note>
      <QueryResult query={swings} height={300}>
        {(data) => <SwingSummary swings={data} kind={session.kind} showsSpeeds={speeds} />}
      </QueryResult>
    </Sheet>
  );
}
