import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { styles } from '../../styles/settings.styles';
import { colors } from '../../theme';

const FINGERS_X = [46, 60, 74, 88];

/** A fist round a phone, with the racket that the phone stands for. */
export function GripPicture() {
  return (
    <View
      accessible
      role="img"
      aria-label="A hand holds the phone like a racket’s handle, with its top edge toward the tip"
      style={styles.gripPicture}
    >
      <Svg width="100%" height={104} viewBox="0 0 320 112">
        <G stroke={colors.silver} fill="none">
          <Ellipse cx={240} cy={56} rx={58} ry={42} strokeWidth={3} strokeDasharray="7 6" />
          <Path d="M194 30 136 56l58 26" strokeWidth={3} strokeDasharray="7 6" />
          <Path
            d="M190 38h100M184 56h112M190 74h100M204 25v62M222 17v78M240 15v82M258 17v78M276 25v62"
            opacity={0.3}
          />
        </G>
        <Rect x={24} y={32} width={108} height={48} rx={9} fill={colors.ball} />
        <Circle cx={123} cy={56} r={3} fill={colors.charcoal} />
        <G fill={colors.white} stroke={colors.charcoal} strokeWidth={2}>
          <Path d="M20 0h42c4 12 18 14 42 16a8 8 0 0 1 0 16H42C34 22 26 14 20 0z" />
          {FINGERS_X.map((x) => (
            <Rect key={x} x={x - 6} y={58} width={14} height={32} rx={7} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
