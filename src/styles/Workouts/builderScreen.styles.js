import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  form: { flex: 1 },
});
