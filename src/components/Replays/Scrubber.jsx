import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lengthOf } from '../../domain/motion/vector';
import { useWidth } from '../../hooks/useWidth';
import { styles } from '../../styles/replays.styles';
import { colors, TOUCH_TARGET } from '../../theme';
import { SCALE_RAD_S } from './speedScale';

// The play and speed buttons beside it, with their margins.
const NEIGHBOURS_DP = 164;
const STEP_MS = 40;
const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

/** The playhead, over the curve of the racket's speed, with a dot at contact. */
export function Scrubber({ model, other, playback }) {
  const { onMove, scrubTo, timeMs } = playback.getState();
  const { poses, contact, durationMs } = model;
  const [width, onLayout] = useWidth(NEIGHBOURS_DP);
  const x = scaleLinear([0, durationMs], [0, width]);
  const topRadS = Math.max(
    SCALE_RAD_S.at(-1),
    ...[model, other ?? model].map(({ peak }) => lengthOf(peak.turn)),
  );
  const y = scaleLinear([0, topRadS], [TOUCH_TARGET - 2, 6]).clamp(true);
  const heightOf = (pose) => y(lengthOf(pose.turn));
  const curve = area((pose) => x(pose.tMs), TOUCH_TARGET, heightOf);
  const otherCurve = line((pose) => x(pose.tMs - other.contact.tMs + contact.tMs), heightOf);

  const playheadMs = useSharedValue(0);
  useEffect(() => onMove((tMs) => playheadMs.set(tMs)), [onMove, playheadMs]);
  const atPlayhead = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadMs.get() / durationMs) * width }],
  }));

  const scrub = (event) => scrubTo(x.invert(event.x));
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(scrub)
    .onUpdate(scrub);
  const step = ({ nativeEvent }) =>
    scrubTo(timeMs() + (nativeEvent.actionName === 'increment' ? STEP_MS : -STEP_MS));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label="Position on the speed curve"
        accessibilityActions={ADJUST}
        onAccessibilityAction={step}
        collapsable={false}
        style={styles.scrubber}
        onLayout={onLayout}
      >
        <Svg width={width} height={TOUCH_TARGET}>
          <Rect y={y(0)} width={width} height={2} fill={colors.steel} />
          <Path d={curve(poses)} fill={colors.ball} opacity={0.5} />
          {other && (
            <Path d={otherCurve(other.poses)} fill="none" stroke={colors.silver} strokeWidth={2} />
          )}
          <Circle cx={x(contact.tMs)} cy={heightOf(contact)} r={4} fill={colors.white} />
        </Svg>
        <Animated.View style={[styles.playhead, atPlayhead]} />
      </View>
    </GestureDetector>
  );
}
