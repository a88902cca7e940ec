import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  verdict: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  speeds: { paddingVertical: space.sm, gap: 0 },
});
