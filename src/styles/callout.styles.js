import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  callout: { gap: space.md, padding: space.lg, borderRadius: radius.lg },
});
