import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { styles } from '../styles/display.styles';
import { colors } from '../theme';

/** A short label on the accent colour. */
export function Tag({ icon, children }) {
  return (
    <View style={styles.tag}>
      <Icon source={icon} size={16} color={colors.charcoal} />
      <Text variant="labelMedium" style={styles.tagText}>
        {children}
      </Text>
    </View>
  );
}

export const LockedTag = () => <Tag icon="lock">Pro</Tag>;
