import { useContext } from 'react';
import { AccessibilityInfo, Easing, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { ModalsHiddenContext } from './ModalFrame';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a form's pinned Save button. */
const BOTTOM_BAR_HEIGHT = 62;
const ANIMATION = { type: 'timing', duration: 200, easing: Easing.out(Easing.cubic) } as const;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  tone?: 'success' | 'info' | 'danger';
  actions?: ToastAction[];
}

export function showToast(message: string, { tone = 'success', actions = [] }: ToastOptions = {}) {
  const needsReading = tone !== 'success' || actions.length > 0;
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, actions },
    visibilityTime: needsReading ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onShow() {
      // iOS has no live regions.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    },
  });
}

function renderToast({ text1, props, isVisible, hide }: ToastConfigParams<Required<ToastOptions>>) {
  if (!isVisible) return null;
  const { tone, actions } = props;
  return (
    <Row wrap gap="none" aria-live="polite" style={[styles.toast, { borderColor: tones[tone] }]}>
      <Row style={styles.message}>
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
        <AppText variant="strong" style={layoutStyles.shrink}>
          {text1}
        </AppText>
      </Row>
      <Row wrap gap="none" style={layoutStyles.shrink}>
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="text"
            label={label}
            onPress={() => {
              hide();
              onPress();
            }}
          />
        ))}
      </Row>
    </Row>
  );
}

// The library renders its "success" type, off screen, until the first toast is shown.
const TOAST_CONFIG = { message: renderToast, success: () => null };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // A toast may name a customer, so none is shown over the lock.
  if (useContext(ModalsHiddenContext)) return null;
  // The app's frame avoids the keyboard. The library would do so again, and on iOS only.
  return (
    <View style={[StyleSheet.absoluteFill, styles.area, { bottom: bottom + BOTTOM_BAR_HEIGHT }]}>
      <Toast
        avoidKeyboard={false}
        animationConfig={ANIMATION}
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={spacing.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipped, so that a toast sliding in cannot take a tap that is meant for the bar below.
  area: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.sm,
    justifyContent: 'flex-end',
    borderRadius: radii.row,
    borderWidth: 1,
    backgroundColor: colors.border,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
});
