import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useWidth } from '../../hooks/useWidth';
import { styles } from '../../styles/replays.styles';
import { colors, TOUCH_TARGET } from '../../theme';

// The play and speed buttons beside it, with their margins.
const NEIGHBOURS_DP = 164;
const STEP_MS = 40;
const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

/** The playhead, over the curve of the racket's speed, with a dot at contact. */
export function Scrubber({ model, playback }) {
  const { onMove, scrubTo, timeMs } = playback.getState();
  const { poses, contact, durationMs } = model;
  const [width, onLayout] = useWidth(NEIGHBOURS_DP);
  const x = scaleLinear([0, durationMs], [0, width]);
  const y = scaleLinear([0, 1], [TOUCH_TARGET - 2, 6]);
  const curve = area(
    (pose) => x(pose.tMs),
    TOUCH_TARGET,
    (pose) => y(pose.speedShare),
  );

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
          <Path d={curve(poses)} fill={colors.silver} opacity={0.6} />
          <Circle
            cx={x(contact.tMs)}
            cy={y(contact.speedShare)}
            r={5}
            fill={colors.speedScale.at(-1)}
          />
        </Svg>
        <Animated.View style={[styles.playhead, atPlayhead]} />
      </View>
    </GestureDetector>
  );
}
