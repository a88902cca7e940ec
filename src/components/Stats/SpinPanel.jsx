import { stack, stackOffsetExpand } from 'd3-shape';
import { G, Rect } from 'react-native-svg';
import { SPIN_LABELS } from '../../constants/labels.constants';
import { sum } from '../../domain/math';
import { SPINS } from '../../domain/swing/measures';
import { capitalised, formatPercent } from '../../helpers/format.helper';
import { useSpinTrendQuery } from '../../hooks/queries/useSpinTrendQuery';
import { colors } from '../../theme';
import { Legend } from '../Legend';
import { Panel } from '../Panel';
import { QueryResult } from '../QueryResult';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';
import { PeriodPager } from './PeriodPager';

const FILLS = { topspin: colors.ballRich, flat: colors.silver, slice: colors.charcoal };

const totalOf = (bucket) => sum(SPINS.map((spin) => bucket[spin]));

const mixTextOf = (bucket) =>
  totalOf(bucket) === 0
    ? 'no measured spin'
    : SPINS.map((spin) => `${formatPercent(bucket[spin] / totalOf(bucket))} ${spin}`).join(', ');

function SpinChart({ period, filter, width }) {
  function chartOf(buckets) {
    const whole = Object.fromEntries(
      SPINS.map((spin) => [spin, sum(buckets.map((bucket) => bucket[spin]))]),
    );
    const layers = stack().keys(SPINS).offset(stackOffsetExpand)(buckets);

    return (
      <ChartFrame
        period={period}
        width={width}
        max={100}
        unitLabel="%"
        summary={capitalised(mixTextOf(whole))}
        valueTextOf={(index) => mixTextOf(buckets[index])}
      >
        {({ x, y }) =>
          layers.map((layer) => (
            <G key={layer.key} fill={FILLS[layer.key]}>
              {layer.map(([from, to], index) => (
                <Rect
                  key={index}
                  x={x(index)}
                  y={y(100 * to)}
                  width={x.bandwidth()}
                  height={y(100 * from) - y(100 * to)}
                />
              ))}
            </G>
          ))
        }
      </ChartFrame>
    );
  }

  return (
    <QueryResult query={useSpinTrendQuery(period, filter)} height={CHART_HEIGHT}>
      {chartOf}
    </QueryResult>
  );
}

export const SpinPanel = ({ periods, sport, stroke }) => (
  <Panel title="Spin">
    <PeriodPager periods={periods}>
      {(period, width) => <SpinChart period={period} filter={{ sport, stroke }} width={width} />}
    </PeriodPager>
    <Legend entries={Object.fromEntries(SPINS.map((spin) => [SPIN_LABELS[spin], FILLS[spin]]))} />
  </Panel>
);
