import { Text, View } from 'react-native';
import { Tappable } from '../../src/components/Tappable';
import { styles } from './devControls.styles';

export function DevSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function DevButton({ label, isOn = false, onPress }) {
  return (
    <Tappable style={[styles.button, isOn && styles.on]} onPress={onPress}>
      <Text>{label}</Text>
    </Tappable>
  );
}
