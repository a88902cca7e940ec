import { Rect } from 'react-native-svg';
import { sum } from '../../domain/math';
import { countOf, formatDuration } from '../../helpers/format.helper';
import { useVolumeQuery } from '../../hooks/queries/useVolumeQuery';
import { colors } from '../../theme';
import { QueryResult } from '../QueryResult';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';

const MEASURES = {
  swings: { unitLabel: 'swings', perUnit: 1, format: (swings) => countOf(swings, 'swing') },
  practiceSec: { unitLabel: 'minutes', perUnit: 60, format: formatDuration },
};

const MIN_BAR_DP = 2;

export function VolumeChart({ period, field, width }) {
  const { unitLabel, perUnit, format } = MEASURES[field];

  function chartOf(buckets) {
    const values = buckets.map((bucket) => bucket[field]);
    const summary =
      sum(values) > 0 ? `${format(sum(values))} in all` : 'No practice in this period';

    return (
      <ChartFrame
        period={period}
        width={width}
        max={Math.max(...values) / perUnit}
        unitLabel={unitLabel}
        summary={summary}
        valueTextOf={(index) => format(values[index])}
      >
        {({ x, y }) =>
          values.map((value, index) => {
            const height = Math.max(MIN_BAR_DP, y(0) - y(value / perUnit));
            return (
              value > 0 && (
                <Rect
                  key={index}
                  x={x(index)}
                  y={y(0) - height}
                  width={x.bandwidth()}
                  height={height}
                  rx={4}
                  fill={colors.charcoal}
                />
              )
            );
          })
        }
      </ChartFrame>
    );
  }

  return (
    <QueryResult query={useVolumeQuery(period)} height={CHART_HEIGHT}>
      {chartOf}
    </QueryResult>
  );
}
