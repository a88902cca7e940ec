import { StyleSheet } from 'react-native';
import { radius } from '../theme';

export const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },
});
