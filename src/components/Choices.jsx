import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/controls.styles';
import { Note } from './Note';
import { Tappable } from './Tappable';

const onPlainPress = (action) => ({ onPress: action });

/** One choice from a few. `labels` maps each value to its text. */
export function Choices({ label, labels, value, onChange, guard = onPlainPress }) {
  const theme = useTheme();
  // A few choices share the width evenly. More need it by the length of their labels.
  const sharing = Object.keys(labels).length <= 3 && styles.even;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.colors.surfaceVariant }]}
    >
      {Object.entries(labels).map(([choice, text]) => {
        const isChosen = choice === String(value);
        return (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={isChosen}
            style={[styles.choice, sharing, isChosen && { backgroundColor: theme.colors.primary }]}
            {...guard(() => onChange(choice))}
          >
            <Text variant="titleSmall" style={isChosen && { color: theme.colors.onPrimary }}>
              {text}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Choices under a visible label, with an optional hint. */
export function ChoiceField({ hint, ...props }) {
  return (
    <View style={styles.field}>
      <Text variant="titleMedium">{props.label}</Text>
      <Choices {...props} />
      {hint && <Note variant="bodySmall">{hint}</Note>}
    </View>
  );
}
