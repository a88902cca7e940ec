import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/layout.styles';
import { Note } from './Note';
import { Fill } from './Row';
import { Tappable } from './Tappable';

/** One line of a list. `right` is part of the row; `action` is a control of its own beside it. */
export function ListRow({ left, title, detail, right, action, onPress, ...props }) {
  const Body = onPress ? Tappable : View;

  return (
    <View style={styles.listRow}>
      <Body
        accessible
        style={[styles.listRowBody, action && styles.beforeAction]}
        onPress={onPress}
        {...props}
      >
        {left}
        <Fill>
          <Text variant="titleMedium">{title}</Text>
          {detail && <Note>{detail}</Note>}
        </Fill>
        {right}
      </Body>
      {action && <View style={styles.listRowAction}>{action}</View>}
    </View>
  );
}

export const Chevron = () => (
  <Icon source="chevron-right" size={24} color={useTheme().colors.onSurfaceVariant} />
);
