import { Text, useTheme } from 'react-native-paper';
import { SPEED_LABELS, UNIT_LABELS } from '../constants/labels.constants';
import { formatSpeedNumber } from '../helpers/format.helper';
import { useSettings } from '../hooks/useSettings';
import { styles } from '../styles/figure.styles';
import { Note } from './Note';
import { Fill } from './Row';

/** A number with its unit, over a label. TalkBack reads the three as one. */
export function Figure({ label, value, unit, variant = 'displaySmall', centered = false }) {
  // Android gives a line the height of its last part, which would crop the number.
  const { lineHeight } = useTheme().fonts[variant];
  return (
    <Fill
      accessible
      aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')}
      style={centered && styles.centered}
    >
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit && <Note variant="labelMedium" style={{ lineHeight }}>{` ${unit}`}</Note>}
      </Text>
      <Note centered={centered}>{label}</Note>
    </Fill>
  );
}

/** The ball's or the racket's speed for `swing`, or a dash while there is no swing. */
export function SpeedFigure({
  swing,
  field = 'ballSpeedMs',
  label = SPEED_LABELS[field],
  ...props
}) {
  const { units } = useSettings().settings;
  if (!swing) return <Figure label={label} value="–" {...props} />;
  return (
    <Figure
      label={label}
      value={formatSpeedNumber(swing[field], swing.saturated, units)}
      unit={UNIT_LABELS[units]}
      {...props}
    />
  );
}
