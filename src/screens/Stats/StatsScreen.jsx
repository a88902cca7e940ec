import { useNavigation } from '@react-navigation/native';
import { Choices } from '../../components/Choices';
import { Chevron, ListRow } from '../../components/ListRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryResult } from '../../components/QueryResult';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenBody } from '../../components/Screen';
import { Graphs } from '../../components/Stats/Graphs';
import { LockedGraphs } from '../../components/Stats/LockedGraphs';
import { StrokeCards } from '../../components/Stats/StrokeCard';
import { TotalsPanel } from '../../components/Stats/TotalsPanel';
import { TabTitle } from '../../components/TopBar';
import { SPORT_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { useTotalsQuery } from '../../hooks/queries/useTotalsQuery';
import { useAccess, useIsAwaitingRenewal } from '../../hooks/useAccess';
import { useSettings } from '../../hooks/useSettings';

function Stats({ totals }) {
  const navigation = useNavigation();
  const { settings, change } = useSettings();
  const { graphs: hasGraphs } = useAccess();
  const isAwaitingRenewal = useIsAwaitingRenewal();
  const showsGraphs = hasGraphs && totals.swings > 0;

  return (
    <>
      {showsGraphs && (
        <Choices
          label="Sport"
          labels={SPORT_LABELS}
          value={settings.sport}
          onChange={(sport) => change({ sport })}
        />
      )}
      {showsGraphs && <StrokeCards sport={settings.sport} />}
      <TotalsPanel totals={totals} />
      <RowGroup>
        <ListRow
          title="Session history"
          right={<Chevron />}
          onPress={() => navigation.navigate(ROUTES.history)}
        />
      </RowGroup>
      {showsGraphs && <Graphs firstDate={totals.firstDate} sport={settings.sport} />}
      {hasGraphs && !showsGraphs && (
        <Placeholder
          icon="chart-bar"
          title="No graphs yet"
          message="They start with your first swing."
          actionLabel="Go to Home"
          onAction={() => navigation.navigate(ROUTES.home)}
        />
      )}
      {!hasGraphs && !isAwaitingRenewal && <LockedGraphs />}
    </>
  );
}

export const StatsScreen = () => (
  <Screen isTab>
    <TabTitle title="Stats" />
    <ScreenBody>
      <QueryResult query={useTotalsQuery()} height={200}>
        {(totals) => <Stats totals={totals} />}
      </QueryResult>
    </ScreenBody>
  </Screen>
);
