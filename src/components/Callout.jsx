import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/display.styles';
import { ActionButton } from './ActionButton';
import { Fill, Row } from './Row';

/** A message that stays on screen, with an optional way to act on it. */
export function Callout({
  icon = 'alert-circle',
  isProblem = false,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
}) {
  const theme = useTheme();
  const backgroundColor = isProblem ? theme.colors.errorContainer : theme.colors.surfaceVariant;

  return (
    <View style={[styles.callout, { backgroundColor }]}>
      <Row accessible role="alert" aria-live="polite">
        <Icon
          source={icon}
          size={24}
          color={isProblem ? theme.colors.error : theme.colors.primary}
        />
        <Fill>
          {title && <Text variant="titleMedium">{title}</Text>}
          <Text variant="bodyMedium">{message}</Text>
        </Fill>
      </Row>
      {onAction && (
        <ActionButton mode="outlined" onPress={onAction}>
          {actionLabel}
        </ActionButton>
      )}
      {onDismiss && (
        <ActionButton mode="text" onPress={onDismiss}>
          Not now
        </ActionButton>
      )}
    </View>
  );
}
