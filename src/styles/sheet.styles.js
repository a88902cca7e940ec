import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { maxHeight: '98%', borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  header: { padding: space.sm, paddingLeft: space.lg },
});
