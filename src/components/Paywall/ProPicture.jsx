import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { ANY_STROKE } from '../../domain/progress/records';
import { formatSpeed } from '../../helpers/format.helper';
import { useRecordsQuery } from '../../hooks/queries/useRecordsQuery';
import { useSettings } from '../../hooks/useSettings';
import { styles } from '../../styles/paywall.styles';
import { colors } from '../../theme';

// Each racket's turn about the hand, in degrees. The last one meets the ball.
const RACKET_ANGLES = [-84, -58, -28, 8];
const TRAIL = [
  [227, 28, 1.5],
  [238, 23, 2],
  [250, 20, 2.5],
  [263, 19, 3],
  [280, 20, 8],
];

/** A swing's ribbon on the sport's court, with the player's own best speed if they have one. */
export function ProPicture() {
  const { sport, units } = useSettings().settings;
  const best = useRecordsQuery(sport).data?.[ANY_STROKE];

  return (
    <View style={[styles.picture, { backgroundColor: colors.court[sport] }]}>
      <Svg
        viewBox={best ? '-26 0 328 104' : '42 0 328 104'}
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="speed">
            {colors.speedScale.map((color, index) => (
              <Stop key={color} offset={index / (colors.speedScale.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path
          d="M-80 96H440M250 96l40-40h150"
          stroke={colors.white}
          strokeWidth={2}
          opacity={0.3}
          fill="none"
        />
        <Path d="M132 99A68 68 0 0 1 209 39" stroke="url(#speed)" strokeWidth={30} fill="none" />
        {RACKET_ANGLES.map((angle, index) => (
          <G
            key={angle}
            transform={`rotate(${angle} 200 106)`}
            stroke={colors.white}
            fill="none"
            strokeWidth={1 + index / 2}
            opacity={(index + 1) / RACKET_ANGLES.length}
          >
            <Ellipse cx={200} cy={38} rx={12} ry={18} />
            <Path d="M193 53l7 16 7-16M200 69v24" />
          </G>
        ))}
        {TRAIL.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.ball} />
        ))}
      </Svg>
      {best && (
        <View accessible>
          <Text variant="titleSmall">Your best</Text>
          <Text variant="headlineSmall">{formatSpeed(best, units)}</Text>
        </View>
      )}
    </View>
  );
}
