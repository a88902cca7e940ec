import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** The phone's Back acts only while the phone is still. It then calls `onBack`, or else leaves. */
export function useBackGuard(session, onBack) {
  const navigation = useNavigation();

  usePreventRemove(true, ({ data: { action } }) => {
    const isBack = action.type === 'GO_BACK';
    if (isBack && !session.acceptsTouch()) return;
    if (isBack && onBack) onBack();
    else navigation.dispatch(action);
  });
}
