import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH_TARGET / 2 },
  choice: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  even: { flexBasis: 0 },
  field: { gap: space.sm },
});
