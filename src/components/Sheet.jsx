import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoversScreen } from '../hooks/useCoversScreen';
import { styles } from '../styles/layout.styles';
import { IconAction } from './IconAction';
import { Fill, Row } from './Row';
import { ScreenBody, ScreenFooter } from './Screen';

/** A sheet from the foot of the screen. One that `holdsTyping` does not close on a stray tap. */
export function Sheet({ title, holdsTyping = false, footer, onDismiss, children }) {
  useCoversScreen();
  // The sheet makes room for a keyboard that opens, but cannot tell that one is open already.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const theme = useTheme();
  const surface = {
    backgroundColor: theme.colors.background,
    paddingBottom: useSafeAreaInsets().bottom,
  };

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Fill>
          <Modal
            visible
            dismissable={!holdsTyping}
            dismissableBackButton
            onDismiss={onDismiss}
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
              <IconAction icon="close" label="Close" onPress={onDismiss} />
            </Row>
            <ScreenBody>{children}</ScreenBody>
            {footer && <ScreenFooter>{footer}</ScreenFooter>}
          </Modal>
        </Fill>
      </KeyboardAvoidingView>
    </Portal>
  );
}
