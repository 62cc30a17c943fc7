import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { ConfirmProvider } from '../../components/ConfirmProvider';
import { Cover } from '../../components/Cover';
import { ModalsHiddenContext } from '../../components/ModalFrame';
import { IsObscuredContext, PrivacyCover } from '../../components/PrivacyCover';
import { useLockState, useSessionController } from '../../store/session/hooks';
import { LockScreen } from './LockScreen';

/** Locks after a long absence. Returns whether the app is in the background. */
function useBackgroundLock(): boolean {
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

  return isInBackground;
}

/** Covers `children` while the session is locked. They stay mounted, so forms keep their text. */
export function LockGate({ children }: PropsWithChildren) {
  const { isLocked, isBiometricEnabled } = useLockState();
  const isInBackground = useBackgroundLock();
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
      <IsObscuredContext value={isBiometricEnabled && isInBackground}>
        {children}
        <PrivacyCover />
      </IsObscuredContext>
    </Cover>
  );
}
