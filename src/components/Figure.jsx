import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { UNIT_LABELS } from '../constants/labels.constants';
import { formatSpeedNumber, NO_FIGURE } from '../helpers/format.helper';
import { useSettings } from '../hooks/useSettings';
import { styles } from '../styles/display.styles';
import { Note } from './Note';
import { Fill } from './Row';

/** A number with its unit, over a label. TalkBack reads the three as one. */
export function Figure({ label, value, unit, variant = 'displaySmall', centered = false }) {
  return (
    <Fill accessible aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')}>
      {/* Not nested texts: Android would crop the number to the unit's line height. */}
      <View style={[styles.amount, centered && styles.centered]}>
        <Text variant={variant} maxFontSizeMultiplier={1}>
          {value}
        </Text>
        {unit && <Note variant="labelMedium">{unit}</Note>}
      </View>
      <Note centered={centered}>{label}</Note>
    </Fill>
  );
}

/** The ball's or the racket's speed for `swing`, or a dash while there is no swing. */
export function SpeedFigure({ swing, field, label, ...props }) {
  const { units } = useSettings().settings;
  if (!swing) return <Figure label={label} value={NO_FIGURE} {...props} />;
  return (
    <Figure
      label={label}
      value={formatSpeedNumber(swing, units, field)}
      unit={UNIT_LABELS[units]}
      {...props}
    />
  );
}
