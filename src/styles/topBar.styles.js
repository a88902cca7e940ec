import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  tabTitle: { minHeight: 64, paddingHorizontal: space.lg },
  bar: { minHeight: 56, gap: 0, paddingHorizontal: space.xs },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
