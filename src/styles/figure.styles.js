import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  centered: { justifyContent: 'center' },
});
