import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const styles = StyleSheet.create({
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  lit: { color: colors.ball },
});
