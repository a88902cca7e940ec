import { StyleSheet } from 'react-native';
import { fonts, space } from '../../theme';

export const styles = StyleSheet.create({
  wordmark: { flexBasis: 'auto', flexShrink: 0, fontFamily: fonts.brand },
  modes: { flexDirection: 'row', gap: space.md },
});
