import { QueryResult } from '../../components/QueryResult';
import { Screen, ScreenBody } from '../../components/Screen';
import { Graphs } from '../../components/Stats/Graphs';
import { LockedGraphs } from '../../components/Stats/LockedGraphs';
import { TotalsPanel } from '../../components/Stats/TotalsPanel';
import { TabTitle } from '../../components/TopBar';
import { useTotalsQuery } from '../../hooks/queries/useTotalsQuery';
import { useAccess, useIsAwaitingRenewal } from '../../hooks/useAccess';

export function StatsScreen() {
  const totals = useTotalsQuery();
  const { graphs: hasGraphs } = useAccess();
  const isAwaitingRenewal = useIsAwaitingRenewal();

  return (
    <Screen isTab>
      <TabTitle title="Stats" />
      <ScreenBody>
        <QueryResult query={totals} height={200}>
          {(data) => (
            <>
              <TotalsPanel totals={data} />
              {hasGraphs && <Graphs firstDate={data.firstDate} />}
              {!hasGraphs && !isAwaitingRenewal && <LockedGraphs />}
            </>
          )}
        </QueryResult>
      </ScreenBody>
    </Screen>
  );
}
