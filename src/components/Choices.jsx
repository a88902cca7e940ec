import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/controls.styles';
import { Note } from './Note';
import { Tappable } from './Tappable';

const onPlainPress = (action) => ({ onPress: action });

function Choice({ isChosen, style, children, ...props }) {
  const { primary, onPrimary } = useTheme().colors;

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      style={[styles.choice, style, isChosen && { backgroundColor: primary }]}
      {...props}
    >
      <Text variant="titleSmall" style={isChosen && { color: onPrimary }}>
        {children}
      </Text>
    </Tappable>
  );
}

/** One choice from a few. `labels` maps each value to its text. Choosing it again changes nothing. */
export function Choices({ label, labels, value, onChange }) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  const { length } = Object.keys(labels);

  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor }]}
    >
      {Object.entries(labels).map(([choice, text]) => (
        <Choice
          key={choice}
          isChosen={choice === String(value)}
          style={[length < 4 && styles.even, length > 4 && styles.quarter]}
          onPress={() => choice !== String(value) && onChange(choice)}
        >
          {text}
        </Choice>
      ))}
    </View>
  );
}

/** One choice from more than fit in a row. It scrolls sideways, and opens with the choice in view. */
export function ChoiceStrip({ label, labels, value, onChange, guard = onPlainPress }) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  const strip = useRef(null);
  const bringIntoView = ({ nativeEvent: { layout } }) =>
    strip.current.scrollTo({ x: Math.max(0, layout.x - 2 * layout.width), animated: false });

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {Object.entries(labels).map(([choice, text]) => (
        <Choice
          key={choice}
          isChosen={choice === value}
          style={[styles.chip, { backgroundColor }]}
          onLayout={choice === value ? bringIntoView : undefined}
          {...guard(() => onChange(choice))}
        >
          {text}
        </Choice>
      ))}
    </ScrollView>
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
