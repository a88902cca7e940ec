import { line } from 'd3-shape';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { UNIT_LABELS } from '../../constants/labels.constants';
import { fastestOf } from '../../domain/swing/summary';
import { inUnits } from '../../domain/swing/units';
import { formatSpeed } from '../../helpers/format.helper';
import { useSpeedTrendQuery } from '../../hooks/queries/useSpeedTrendQuery';
import { useSettings } from '../../hooks/useSettings';
import { colors, fonts } from '../../theme';
import { QueryResult } from '../QueryResult';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';

function Series({ points, color }) {
  return (
    <G fill={color}>
      <Path
        d={
          line(
            (point) => point.x,
            (point) => point.y,
          )(points) ?? ''
        }
        fill="none"
        stroke={color}
        strokeWidth={2.5}
      />
      {points.map(({ x, y, saturated }) => (
        <G key={x}>
          <Circle cx={x} cy={y} r={4} />
          {saturated && (
            <SvgText x={x - 15} y={y - 4} fontFamily={fonts.bold} fontSize={14}>
              ≥
            </SvgText>
          )}
        </G>
      ))}
    </G>
  );
}

export function SpeedChart({ period, sport, field, width }) {
  const { units } = useSettings().settings;
  const textOf = (speeds) => formatSpeed(speeds, units, field);

  function chartOf(buckets) {
    const best = fastestOf(buckets.filter(Boolean).map((bucket) => bucket.best));
    const valueTextOf = (index) =>
      buckets[index]
        ? `best ${textOf(buckets[index].best)}, average ${textOf(buckets[index].average)}`
        : 'no swings';

    const pointsOf = (series, { x, y }) =>
      buckets.flatMap((bucket, index) => {
        if (!bucket) return [];
        const speeds = bucket[series];
        return {
          x: x(index) + x.bandwidth() / 2,
          y: y(inUnits(speeds[field], units)),
          saturated: speeds.saturated,
        };
      });

    return (
      <ChartFrame
        period={period}
        width={width}
        max={best ? inUnits(best[field], units) : 0}
        unitLabel={UNIT_LABELS[units]}
        summary={best ? `Fastest: ${textOf(best)}` : `No ${sport} in this period`}
        valueTextOf={valueTextOf}
      >
        {(scales) => (
          <>
            <Series points={pointsOf('average', scales)} color={colors.charcoal} />
            <Series points={pointsOf('best', scales)} color={colors.court[sport]} />
          </>
        )}
      </ChartFrame>
    );
  }

  return (
    <QueryResult query={useSpeedTrendQuery(period, sport)} height={CHART_HEIGHT}>
      {chartOf}
    </QueryResult>
  );
}
