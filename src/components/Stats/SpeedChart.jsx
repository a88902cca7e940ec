import { extent } from 'd3-array';
import { line } from 'd3-shape';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { UNIT_LABELS } from '../../constants/labels.constants';
import { ANY_STROKE } from '../../domain/progress/records';
import { fastestOf } from '../../domain/swing/summary';
import { inUnits, speedChangeOf } from '../../domain/swing/units';
import { capitalised, formatSpeed, riseTextOf } from '../../helpers/format.helper';
import { useSpeedTrendQuery } from '../../hooks/queries/useSpeedTrendQuery';
import { useSettings } from '../../hooks/useSettings';
import { colors, fonts } from '../../theme';
import { QueryResult } from '../QueryResult';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';
import { tickTextOf } from './periodText';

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

/** One stroke's line is its daily figure. For all strokes together, that is the plain average. */
export const typicalOf = (stroke) =>
  stroke === ANY_STROKE
    ? { series: 'average', label: 'Average' }
    : { series: 'topFive', label: 'Five fastest' };

export function SpeedChart({ period, sport, stroke, field, width }) {
  const { units } = useSettings().settings;
  const typical = typicalOf(stroke);
  const textOf = (speeds) => formatSpeed(speeds, units, field);
  const heightOf = (speeds) => inUnits(speeds[field], units);

  function headlineOf(played) {
    if (played.length === 0) {
      return `No ${stroke === ANY_STROKE ? sport : `${stroke}s`} in this period`;
    }
    const [first, last] = [played[0], played.at(-1)];
    const change = speedChangeOf(first[typical.series], last[typical.series], units, field);
    if (first === last || change === null) {
      return `Fastest: ${textOf(fastestOf(played.map(({ best }) => best)))}`;
    }

    const rise = riseTextOf(change, (size) => `${size} ${UNIT_LABELS[units]}`);
    return capitalised(`${rise} since ${tickTextOf(period.unit, period.buckets[first.index])}`);
  }

  function chartOf(buckets) {
    const played = buckets.flatMap((bucket, index) => (bucket ? { ...bucket, index } : []));
    const [low = 0, high = 0] = extent(
      played.flatMap((bucket) => [bucket.best, bucket[typical.series]]),
      heightOf,
    );
    const valueTextOf = (index) =>
      buckets[index]
        ? `best ${textOf(buckets[index].best)}, ${typical.label.toLowerCase()} ${textOf(buckets[index][typical.series])}`
        : 'no swings';
    const pointsOf = (series, { x, y }) =>
      played.map((bucket) => ({
        x: x(bucket.index) + x.bandwidth() / 2,
        y: y(heightOf(bucket[series])),
        saturated: bucket[series].saturated,
      }));

    return (
      <ChartFrame
        period={period}
        width={width}
        min={Math.max(0, low - 1)}
        max={high}
        unitLabel={UNIT_LABELS[units]}
        summary={headlineOf(played)}
        valueTextOf={valueTextOf}
      >
        {(scales) => (
          <>
            <Series points={pointsOf(typical.series, scales)} color={colors.charcoal} />
            <Series points={pointsOf('best', scales)} color={colors.court[sport]} />
          </>
        )}
      </ChartFrame>
    );
  }

  return (
    <QueryResult query={useSpeedTrendQuery(period, { sport, stroke })} height={CHART_HEIGHT}>
      {chartOf}
    </QueryResult>
  );
}
