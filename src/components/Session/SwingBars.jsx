import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { fastestOf } from '../../domain/swing/summary';
import { countOf } from '../../helpers/format.helper';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../theme';

const HEIGHT = 96;
const MAX_STEP = 28;

/** One bar for each swing, as tall as it was fast. */
export function SwingBars({ swings, marksHits }) {
  const theme = useTheme();
  const [width, onLayout] = useWidth(4 * space.lg);
  const step = Math.min(MAX_STEP, width / swings.length);
  const fastestMps = fastestOf(swings).headSpeedMps;

  const bars = swings.map((swing, index) => ({
    isLit: swing.hit || !marksHits,
    path: `M${(index + 0.5) * step} ${HEIGHT}v${(-HEIGHT * swing.headSpeedMps) / fastestMps}`,
  }));
  const pathOf = (isLit) =>
    bars
      .filter((bar) => bar.isLit === isLit)
      .map((bar) => bar.path)
      .join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`A bar for each of ${countOf(swings.length, 'swing')}`}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        <Path
          d={pathOf(false)}
          stroke={theme.colors.outline}
          strokeWidth={0.7 * step}
          opacity={0.55}
        />
        <Path d={pathOf(true)} stroke={theme.colors.primary} strokeWidth={0.7 * step} />
      </Svg>
    </View>
  );
}
