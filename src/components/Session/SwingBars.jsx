import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { fastestOf } from '../../domain/swing/summary';
import { countOf } from '../../helpers/format.helper';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../theme';

const MAX_STEP = 28;

// A workout's blocks stand a bar's width apart.
function slotsOf(swings) {
  let gaps = 0;
  return swings.map((swing, index) => {
    if (index > 0 && swing.block !== swings[index - 1].block) gaps += 1;
    return index + gaps;
  });
}

/** One bar for each swing, as tall as it was fast. With `marksHits`, a line shows `hitSpeedMps`. */
export function SwingBars({ swings, marksHits, hitSpeedMps, height = 96, minSlots = 1 }) {
  const theme = useTheme();
  const [width, onLayout] = useWidth(4 * space.lg);
  const slots = slotsOf(swings);
  const step = Math.min(MAX_STEP, width / Math.max(minSlots, (slots.at(-1) ?? 0) + 1));
  const targetMps = marksHits ? hitSpeedMps : null;
  const y = scaleLinear(
    [0, Math.max(targetMps, fastestOf(swings)?.headSpeedMps ?? 0)],
    [height, 2],
  );

  const barOf = (swing, index) =>
    `M${(slots[index] + 0.5) * step} ${height}V${y(swing.headSpeedMps)}`;
  const pathOf = (isLit) =>
    swings
      .map((swing, index) => ((swing.hit || !marksHits) === isLit ? barOf(swing, index) : ''))
      .join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`A bar for each of ${countOf(swings.length, 'swing')}`}
      onLayout={onLayout}
    >
      <Svg width={width} height={height}>
        <Path
          d={pathOf(false)}
          stroke={theme.colors.outline}
          strokeWidth={0.7 * step}
          opacity={0.55}
        />
        <Path d={pathOf(true)} stroke={theme.colors.primary} strokeWidth={0.7 * step} />
        {targetMps > 0 && (
          <Path
            d={`M0 ${y(targetMps)}H${width}`}
            stroke={theme.colors.onSurface}
            strokeDasharray="4 4"
          />
        )}
      </Svg>
    </View>
  );
}
