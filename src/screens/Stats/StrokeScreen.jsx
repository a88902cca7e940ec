import { Text } from 'react-native-paper';
import { Callout } from '../../components/Callout';
import { ListRow } from '../../components/ListRow';
import { QueryResult } from '../../components/QueryResult';
import { StrokeReplays } from '../../components/Replays/StrokeReplays';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenBody } from '../../components/Screen';
import { PeriodChoices } from '../../components/Stats/PeriodPager';
import { RecordRow } from '../../components/Stats/Records';
import { SpeedPanel } from '../../components/Stats/SpeedPanel';
import { SpinPanel } from '../../components/Stats/SpinPanel';
import { TopBar } from '../../components/TopBar';
import { ROUTES } from '../../constants/routes.constants';
import { spreadOf } from '../../domain/progress/strokeProgress';
import { GROUNDSTROKES } from '../../domain/sports';
import { formatSpeed, replayNameOf } from '../../helpers/format.helper';
import { useStrokeDaysQuery } from '../../hooks/queries/useStrokeDaysQuery';
import { useStrokeReplaysQuery } from '../../hooks/queries/useStrokeReplaysQuery';
import { useTotalsQuery } from '../../hooks/queries/useTotalsQuery';
import { usePeriods } from '../../hooks/usePeriods';
import { useSettings } from '../../hooks/useSettings';

function Steadiness({ sport, days }) {
  const { units } = useSettings().settings;
  const spread = spreadOf(days, sport);

  return (
    <ListRow
      title="Steadiness"
      detail={spread ? 'A swing’s usual gap from that day’s average' : 'Shows after five swings'}
      right={
        spread && (
          <Text variant="titleLarge">
            {!spread.saturated && '± '}
            {formatSpeed(spread, units)}
          </Text>
        )
      }
    />
  );
}

function Trends({ sport, stroke, firstDate }) {
  const periods = usePeriods(firstDate, 'week');

  return (
    <>
      <PeriodChoices periods={periods} />
      <SpeedPanel periods={periods} sport={sport} stroke={stroke} />
      {GROUNDSTROKES.includes(stroke) && (
        <SpinPanel periods={periods} sport={sport} stroke={stroke} />
      )}
    </>
  );
}

export function StrokeScreen({ route, navigation }) {
  const { sport, stroke } = route.params;

  return (
    <Screen>
      <TopBar title={replayNameOf({ sport, stroke })} />
      <ScreenBody>
        <QueryResult query={useStrokeDaysQuery(sport)} height={140}>
          {(played) => (
            <RowGroup>
              <RecordRow sport={sport} stroke={stroke} title="Record" />
              <Steadiness sport={sport} days={played[stroke] ?? []} />
            </RowGroup>
          )}
        </QueryResult>
        <QueryResult query={useTotalsQuery()} height={300}>
          {({ firstDate }) => <Trends sport={sport} stroke={stroke} firstDate={firstDate} />}
        </QueryResult>
        <StrokeReplays
          query={useStrokeReplaysQuery({ sport, stroke })}
          title="Replays"
          empty={
            <Callout
              icon="rotate-orbit"
              message={`Record a ${stroke} in Shot Analysis to see it here.`}
            />
          }
          onPick={({ id }) => navigation.navigate(ROUTES.viewer, { id })}
        />
      </ScreenBody>
    </Screen>
  );
}
