import { createContext, useContext, type PropsWithChildren } from 'react';
import { Modal, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../config/theme';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { layoutStyles } from './Layout';
import { OverlayContext, OverlayHost, OverlayPortal } from './OverlayHost';
import { PrivacyCover } from './PrivacyCover';

/** A native modal covers every view, so a lock screen has to hide modals through this context. */
export const ModalsHiddenContext = createContext(false);

type ModalFrameProps = PropsWithChildren<{
  label: string;
  /** Called for Android's Back, for Escape and for a tap on the scrim. */
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}>;

/** The scrim under dialogs, sheets and the drawer. It is open for as long as it is mounted. */
export function ModalFrame({ label, onClose, style, children }: ModalFrameProps) {
  const isHidden = useContext(ModalsHiddenContext);
  const isNested = useContext(OverlayContext) !== null;
  const content = (
    <View style={styles.scrim}>
      <KeyboardAvoidingFrame>
        <View style={[layoutStyles.fill, style]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </View>
      </KeyboardAvoidingFrame>
    </View>
  );

  // UIKit dismisses only the inner of two native modals that close together, leaving the outer one.
  if (isNested && Platform.OS === 'ios') return <OverlayPortal>{content}</OverlayPortal>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={!isHidden}
      onRequestClose={onClose}
    >
      <OverlayHost>{content}</OverlayHost>
      <PrivacyCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
