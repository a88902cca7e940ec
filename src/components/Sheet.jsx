import { useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoversScreen } from '../hooks/useCoversScreen';
import { styles } from '../styles/layout.styles';
import { DiscardQuestion } from './Confirmation';
import { IconAction } from './IconAction';
import { Fill, Row } from './Row';
import { ScreenBody, ScreenFooter } from './Screen';

/** A sheet from the foot of the screen. One that `hasChanges` asks before it closes. */
export function Sheet({ title, hasChanges = false, footer, onDismiss, children }) {
  const [isAsking, setIsAsking] = useState(false);
  const dismiss = () => (hasChanges ? setIsAsking(true) : onDismiss());

  useCoversScreen();
  // The sheet makes room for a keyboard that opens, but cannot tell that one is open already.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const theme = useTheme();
  const surface = {
    backgroundColor: theme.colors.background,
    paddingBottom: useSafeAreaInsets().bottom,
  };

  return (
    <>
      <Portal>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <Fill>
            <Modal
              visible
              onDismiss={dismiss}
              overlayAccessibilityLabel="Close sheet"
              style={styles.modal}
              contentContainerStyle={[styles.sheet, surface]}
            >
              <Row style={styles.sheetHeader}>
                <Fill>
                  <Text variant="headlineSmall" role="heading">
                    {title}
                  </Text>
                </Fill>
                <IconAction icon="close" label="Close" onPress={dismiss} />
              </Row>
              <ScreenBody>{children}</ScreenBody>
              {footer && <ScreenFooter>{footer}</ScreenFooter>}
            </Modal>
          </Fill>
        </KeyboardAvoidingView>
      </Portal>
      {isAsking && <DiscardQuestion onDiscard={onDismiss} onKeep={() => setIsAsking(false)} />}
    </>
  );
}
