import { useState } from 'react';
import { Text } from 'react-native-paper';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { SportIcon } from '../../components/SportIcon';
import { PastSessionSheet, sessionTitleOf } from '../../components/Stats/PastSessionSheet';
import { TopBar } from '../../components/TopBar';
import { countOf } from '../../helpers/format.helper';
import { useSessionsQuery } from '../../hooks/queries/useSessionsQuery';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export function HistoryScreen() {
  const { formatMoment } = useTimeFormat();
  const [openSession, setOpenSession] = useState(null);

  return (
    <Screen>
      <TopBar title="Session history" />
      <PagedList
        query={useSessionsQuery()}
        empty={
          <Placeholder icon="history" title="No sessions yet" message="Start one from Home." />
        }
        renderRow={(session) => (
          <ListRow
            left={<SportIcon sport={session.sport} />}
            title={sessionTitleOf(session)}
            detail={formatMoment(session.startedAt)}
            right={<Text variant="titleSmall">{countOf(session.swingCount, 'swing')}</Text>}
            onPress={() => setOpenSession(session)}
          />
        )}
      />
      {openSession && (
        <PastSessionSheet session={openSession} onDismiss={() => setOpenSession(null)} />
      )}
    </Screen>
  );
}
