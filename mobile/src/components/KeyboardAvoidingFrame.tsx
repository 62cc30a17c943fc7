import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../config/theme';

/**
 * The centred column of the app and of each modal. It spans the window, so it needs no offset, and
 * pads on both platforms because edge-to-edge Android does not resize for the keyboard.
 */
export function KeyboardAvoidingFrame({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
