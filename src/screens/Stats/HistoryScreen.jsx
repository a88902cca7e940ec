import { Text } from 'react-native-paper';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { SportIcon } from '../../components/SportIcon';
import { sessionDetailOf, sessionTitleOf } from '../../components/Stats/sessionText';
import { TopBar } from '../../components/TopBar';
import { ROUTES } from '../../constants/routes.constants';
import { countOf } from '../../helpers/format.helper';
import { useSessionsQuery } from '../../hooks/queries/useSessionsQuery';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export function HistoryScreen({ navigation }) {
  const { formatMoment } = useTimeFormat();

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
            detail={sessionDetailOf(session, formatMoment)}
            right={<Text variant="titleSmall">{countOf(session.swingCount, 'swing')}</Text>}
            onPress={() => navigation.navigate(ROUTES.pastSession, { session })}
          />
        )}
      />
    </Screen>
  );
}
