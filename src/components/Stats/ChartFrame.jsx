import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { range } from '../../domain/math';
import { formatCount } from '../../helpers/format.helper';
import { styles } from '../../styles/stats.styles';
import { colors, fonts, radius } from '../../theme';
import { Note } from '../Note';
import { Tappable } from '../Tappable';
import { bucketTextOf, tickTextOf } from './periodText';

export const CHART_HEIGHT = 200;

const PLOT = { top: 26, bottom: 150, height: 172, left: 40 };
const AXIS_TEXT = { fontFamily: fonts.regular, fontSize: 12, fill: colors.grey };

/**
 * The axes of a period's graph, and a tap target for each bucket. `children({ x, y })` draws the
 * marks. The line above shows `summary`, or the value of the bucket that was tapped.
 */
export function ChartFrame({
  period,
  width,
  min = 0,
  max,
  unitLabel,
  summary,
  valueTextOf,
  children,
}) {
  const [selected, setSelected] = useState(null);
  const { unit, buckets } = period;
  const x = scaleBand(range(buckets.length), [PLOT.left, width])
    .paddingInner(0.3)
    .paddingOuter(0.15);
  const y = scaleLinear([min, Math.max(max, min + 3)], [PLOT.bottom, PLOT.top]).nice(3);
  const textOf = (index) => `${bucketTextOf(unit, buckets[index])}: ${valueTextOf(index)}`;

  return (
    <View>
      <Note centered variant="titleSmall" accessibilityLiveRegion="polite" style={styles.readout}>
        {selected === null ? summary : textOf(selected)}
      </Note>
      <View>
        <Svg width={width} height={PLOT.height}>
          <SvgText y={12} {...AXIS_TEXT}>
            {unitLabel}
          </SvgText>
          {y.ticks(3).map((tick) => (
            <G key={tick}>
              <Line x1={PLOT.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
              <SvgText y={y(tick) + 4} {...AXIS_TEXT}>
                {formatCount(tick)}
              </SvgText>
            </G>
          ))}
          {buckets.map((bucket, index) => (
            <SvgText
              key={bucket.from}
              x={x(index) + x.bandwidth() / 2}
              y={PLOT.height - 4}
              textAnchor="middle"
              {...AXIS_TEXT}
            >
              {tickTextOf(unit, bucket)}
            </SvgText>
          ))}
          {selected !== null && (
            <Rect
              x={PLOT.left + selected * x.step()}
              y={PLOT.top - 8}
              width={x.step()}
              height={PLOT.bottom - PLOT.top + 8}
              rx={radius.sm}
              fill={colors.ball}
              opacity={0.5}
            />
          )}
          {children({ x, y })}
        </Svg>
        <View style={[styles.targets, { left: PLOT.left }]}>
          {buckets.map((bucket, index) => (
            <Tappable
              key={bucket.from}
              aria-label={textOf(index)}
              style={styles.target}
              onPress={() => setSelected(index === selected ? null : index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
