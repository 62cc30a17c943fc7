import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { CrashView, FullScreenState } from '../components/ErrorBoundary';
import { LoadingView, StateView } from '../components/StateView';
import { LockGate } from '../screens/account/LockGate';
import { SetPasswordScreen } from '../screens/account/SetPasswordScreen';
import { getPasswordLinkCode } from '../services/device/passwordLink';
import { UserSessionContext, useSessionController } from '../store/session/hooks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function SessionRouter() {
  const { t } = useTranslation();
  const controller = useSessionController();
  const state = useStore(controller.store);
  const restart = () => void controller.start({ takeOver: true });
  const [passwordLinkCode, setPasswordLinkCode] = useState(getPasswordLinkCode);

  // A mailed link works whoever is signed in, and while another tab is active.
  if (passwordLinkCode !== null) {
    const closeLink = () => {
      setPasswordLinkCode(null);
      void controller.takeOverFromOtherTab();
    };
    return <SetPasswordScreen code={passwordLinkCode} onClose={closeLink} />;
  }

  switch (state.status) {
    case 'signedIn':
      return (
        <UserSessionContext key={state.session.actor.role} value={state.session}>
          <LockGate>
            <SignedInNavigator />
          </LockGate>
        </UserSessionContext>
      );
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'startFailed':
      return <CrashView onRetry={restart} />;
    case 'starting':
      return (
        <FullScreenState>
          <LoadingView />
        </FullScreenState>
      );
    case 'openInAnotherTab':
      return (
        <FullScreenState>
          <StateView
            icon="browsers-outline"
            title={t('sync.otherTab')}
            message={t('sync.otherTabHint')}
          >
            <Button label={t('sync.useHere')} onPress={restart} />
          </StateView>
        </FullScreenState>
      );
  }
}
