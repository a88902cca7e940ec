import { Icon, Text, useTheme } from 'react-native-paper';
import { Fill, Row } from './Row';

export function IconLine({ icon, children }) {
  return (
    <Row>
      <Icon source={icon} size={22} color={useTheme().colors.primary} />
      <Fill>
        <Text variant="bodyMedium">{children}</Text>
      </Fill>
    </Row>
  );
}
