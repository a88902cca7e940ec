import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { speedsOf } from '../../domain/swing/speed';
import { shownSpeedOf } from '../../domain/swing/units';
import { formatSpeedNumber } from '../../helpers/format.helper';
import { styles } from '../../styles/session.styles';
import { colors } from '../../theme';
import { Meter } from '../Meter';
import { Fill } from '../Row';

const TARGET_SHARE = 2 / 3;

function textOf(last, target, units) {
  const needed = shownSpeedOf(target, units);
  if (!last) return `A hit needs ${needed}`;
  // Rounding must not show a silent swing at the very speed that it needed.
  if (!last.hit) {
    return `${formatSpeedNumber(last, units)}, need ${Math.max(needed, shownSpeedOf(last, units) + 1)}`;
  }
  return `${formatSpeedNumber(last, units)}, hits from ${needed}`;
}

/** The last swing against the speed that a hit needs. */
export function HitGauge({ last, session: { hitSpeedMps, settings } }) {
  const share = Math.min(1, (TARGET_SHARE * (last?.headSpeedMps ?? 0)) / hitSpeedMps);

  return (
    <Fill style={styles.gauge}>
      <Text variant="titleSmall">
        {textOf(last, speedsOf(hitSpeedMps, settings.sport), settings.units)}
      </Text>
      <View aria-hidden>
        <Meter share={share} color={last?.hit ? colors.ball : colors.silver} />
        <View style={[styles.target, { left: `${100 * TARGET_SHARE}%` }]} />
      </View>
    </Fill>
  );
}
