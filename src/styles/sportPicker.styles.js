import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  picker: { flexDirection: 'row', gap: space.sm },
  sport: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10, borderRadius: radius.lg },
  chosenText: { color: colors.white },
});
