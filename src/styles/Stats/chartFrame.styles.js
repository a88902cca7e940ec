import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  readout: { marginBottom: space.sm },
  targets: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
