import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stage: { flex: 1 },
});
