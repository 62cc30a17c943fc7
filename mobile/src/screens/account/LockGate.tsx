import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { ConfirmProvider } from '../../components/ConfirmProvider';
import { Cover } from '../../components/Cover';
import { ModalsHiddenContext } from '../../components/ModalFrame';
import { colors } from '../../config/theme';
import { useLockState, useSessionController } from '../../store/session/hooks';
import { LockScreen } from './LockScreen';

/**
 * Locks after a long absence. Meanwhile it blanks the screen, whose last frame the system shows in
 * the app switcher and again on return, before the lock can render.
 */
function BackgroundGuard() {
  const { lock } = useSessionController();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    // A change of role remounts the session, possibly in the background.
    let backgroundedAt = AppState.currentState === 'background' ? Date.now() : undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state === 'active' && backgroundedAt !== undefined) {
        lock.handleReturnToForeground(Date.now() - backgroundedAt);
        backgroundedAt = undefined;
      }
      setIsInBackground(backgroundedAt !== undefined);
    });
    return () => subscription.remove();
  }, [lock]);

  if (!isInBackground) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.blank]}>
      <BrandMark size={64} />
    </View>
  );
}

/** Covers `children` while the session is locked. They stay mounted, so forms keep their text. */
export function LockGate({ children }: PropsWithChildren) {
  const { isLocked, isBiometricEnabled } = useLockState();
  return (
    <Cover
      isCovering={isLocked}
      content={
        <ModalsHiddenContext value={false}>
          <ConfirmProvider>
            <LockScreen />
          </ConfirmProvider>
        </ModalsHiddenContext>
      }
    >
      {children}
      {isBiometricEnabled && <BackgroundGuard />}
    </Cover>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
