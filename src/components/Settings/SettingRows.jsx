import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { styles } from '../../styles/settings.styles';
import { Chevron, ListRow } from '../ListRow';
import { LockedTag } from '../Tag';

/** Holds a control that needs the row's whole width. */
export const WideRow = (props) => <View style={styles.wide} {...props} />;

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ isOn, isLocked = false, onChange, ...props }) {
  const toggle = (
    <View aria-hidden style={styles.passive}>
      <Switch value={isOn} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      right={isLocked ? <LockedTag /> : toggle}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

/** A row that leads to `onOpen`, by way of the paywall if `feature` is locked. */
export function ProRow({ feature, onOpen, ...props }) {
  const isOpen = useAccess()[feature];
  const gate = useGate();
  return (
    <ListRow
      right={isOpen ? <Chevron /> : <LockedTag />}
      onPress={() => gate(feature, onOpen)}
      {...props}
    />
  );
}
