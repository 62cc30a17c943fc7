import { useEffect, type ComponentType } from 'react';
import { useStore } from 'zustand';

import { AppFrame } from './src/components/AppFrame';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ModalsHiddenContext } from './src/components/ModalFrame';
import { SessionRouter } from './src/navigation/SessionRouter';
import { UpdateGate } from './src/screens/app-version/UpdateGate';
import type { AppServices } from './src/services/appServices';
import { getInstalledVersion } from './src/services/device/installedVersion';
import { fetchAppConfig } from './src/services/firebase/fetchAppConfig';
import { reportError } from './src/services/reportError';
import { UpdateCheckerContext } from './src/store/app-version/hooks';
import { UpdateChecker } from './src/store/app-version/UpdateChecker';
import { createAppI18n } from './src/store/language';
import { ServicesContext } from './src/store/appServices';
import { SessionControllerContext } from './src/store/session/hooks';
import { SessionController } from './src/store/session/SessionController';

export function createApp(services: AppServices): ComponentType {
  const i18n = createAppI18n(services.storage);
  const sessionController = new SessionController(services);
  const updateChecker = new UpdateChecker({
    installedVersion: getInstalledVersion(),
    storage: services.storage,
    fetchConfig: () => fetchAppConfig(services.firebase),
  });

  return function App() {
    const isLocked = useStore(sessionController.lock.store, (state) => state.isLocked);
    const hasUpdatePrompt = useStore(updateChecker.store, ({ prompt }) => prompt !== 'none');

    // Android can destroy and recreate the root view without restarting the process.
    useEffect(() => {
      void sessionController.start();
      return () => void sessionController.stop();
    }, []);

    return (
      <ModalsHiddenContext value={isLocked || hasUpdatePrompt}>
        <AppFrame i18n={i18n}>
          <ErrorBoundary onError={(error) => reportError('render the app', error)}>
            <ServicesContext value={services}>
              <SessionControllerContext value={sessionController}>
                <UpdateCheckerContext value={updateChecker}>
                  <UpdateGate>
                    <SessionRouter />
                  </UpdateGate>
                </UpdateCheckerContext>
              </SessionControllerContext>
            </ServicesContext>
          </ErrorBoundary>
        </AppFrame>
      </ModalsHiddenContext>
    );
  };
}
