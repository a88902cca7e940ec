import { Appbar, Text } from 'react-native-paper';
import { useLeave } from '../hooks/useLeave';
import { styles } from '../styles/navigation.styles';
import { IconAction } from './IconAction';
import { Row } from './Row';

/** The title of a tab. Its children stand on the right. */
export function TabTitle({ title, titleStyle, children }) {
  return (
    <Row style={styles.tabTitle}>
      <Text variant="headlineMedium" role="heading" style={[styles.title, titleStyle]}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The bar of a screen that lies over the tabs. */
export function TopBar({ title = '', closes = false, children }) {
  const leave = useLeave();

  return (
    // The screen keeps clear of the status bar itself.
    <Appbar.Header statusBarHeight={0} style={styles.bar}>
      <IconAction
        icon={closes ? 'close' : 'arrow-left'}
        label={closes ? 'Close' : 'Back'}
        onPress={leave}
      />
      <Appbar.Content title={title} style={styles.barTitle} />
      {children}
    </Appbar.Header>
  );
}
