import { useEffect, type ComponentType } from 'react';

import { AppFrame } from './src/components/AppFrame';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { AppServices } from './src/services/appServices';
import { reportError } from './src/services/reportError';
import { createAppI18n } from './src/store/language';
import { ServicesContext } from './src/store/services';
import { SessionControllerContext } from './src/store/session/hooks';
import { SessionController } from './src/store/session/SessionController';

export function createApp(services: AppServices): ComponentType {
  const i18n = createAppI18n(services.storage);
  const sessionController = new SessionController(services);

  return function App() {
    // Android can destroy and recreate the root view without restarting the process.
    useEffect(() => {
      void sessionController.start();
      return () => void sessionController.stop();
    }, []);

    return (
      <AppFrame i18n={i18n}>
        <ErrorBoundary onError={(error) => reportError('render the app', error)}>
          <ServicesContext value={services}>
            <SessionControllerContext value={sessionController}>
              <SessionRouter />
            </SessionControllerContext>
          </ServicesContext>
        </ErrorBoundary>
      </AppFrame>
    );
  };
}
