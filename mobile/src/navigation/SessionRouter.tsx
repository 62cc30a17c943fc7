import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { CrashView, FullScreenState } from '../components/ErrorBoundary';
import { LoadingView, StateView } from '../components/StateView';
import { UserSessionContext, useSessionController } from '../store/session/hooks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function SessionRouter() {
  const { t } = useTranslation();
  const controller = useSessionController();
  const state = useStore(controller.store);
  const restart = () => void controller.start({ takeOver: true });

  switch (state.status) {
    case 'signedIn':
      return (
        <UserSessionContext key={state.session.actor.role} value={state.session}>
          <SignedInNavigator />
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
