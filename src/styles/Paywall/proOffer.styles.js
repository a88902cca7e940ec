import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
});
