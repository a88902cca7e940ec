import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  verdict: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  speeds: { padding: space.sm, gap: 0 },
  figures: { alignItems: 'flex-start', gap: 0 },
});
