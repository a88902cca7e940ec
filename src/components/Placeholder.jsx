import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/display.styles';
import { ActionButton } from './ActionButton';
import { Note } from './Note';

/** What stands where content is missing, with the next thing to do. */
export function Placeholder({ icon, title, message, actionLabel, onAction }) {
  const theme = useTheme();

  return (
    <View style={styles.placeholder}>
      <View style={[styles.disc, { backgroundColor: theme.colors.surfaceVariant }]}>
        <Icon source={icon} size={34} color={theme.colors.primary} />
      </View>
      <Text variant="titleLarge" style={styles.placeholderTitle}>
        {title}
      </Text>
      {message && <Note centered>{message}</Note>}
      {onAction && (
        <ActionButton style={styles.placeholderAction} onPress={onAction}>
          {actionLabel}
        </ActionButton>
      )}
    </View>
  );
}
