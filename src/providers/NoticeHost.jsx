import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Text } from 'react-native-paper';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconAction } from '../components/IconAction';
import { Row } from '../components/Row';
import { UNSAVED } from '../constants/failures.constants';
import { useCore } from '../hooks/useCore';
import { useTapShield } from '../hooks/useTapShield';
import { styles } from '../styles/navigation.styles';
import { colors } from '../theme';

const PASSING_MS = 7000;

/** Shows notices in a bar above the app, which makes room for it, so that it covers no control. */
export function NoticeHost({ children }) {
  const { message, unsaved, dismiss } = useStore(useCore().stores.notice);
  const insets = useSafeAreaInsets();
  const text =
    message ??
    Object.keys(UNSAVED)
      .map((subject) => unsaved[subject])
      .find(Boolean);
  useTapShield(Boolean(text));

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(dismiss, PASSING_MS);
    return () => clearTimeout(timer);
  }, [message, dismiss]);

  return (
    <>
      {text && (
        <Row style={[styles.notice, { paddingTop: insets.top }]}>
          <StatusBar style="light" />
          <Text
            role="alert"
            accessibilityLiveRegion="polite"
            variant="bodyMedium"
            style={styles.noticeText}
          >
            {text}
          </Text>
          {message && (
            <IconAction icon="close" label="Dismiss" iconColor={colors.white} onPress={dismiss} />
          )}
        </Row>
      )}
      <SafeAreaInsetsContext value={text ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
