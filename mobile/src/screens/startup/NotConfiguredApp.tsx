import type { ComponentType } from 'react';

import { AppFrame } from '../../components/AppFrame';
import { FullScreenState } from '../../components/ErrorBoundary';
import { StateView } from '../../components/StateView';
import { createI18n } from '../../config/i18n';
import { getDeviceLocale } from '../../services/device/deviceLocale';

export function createNotConfiguredApp(missingVariables: string[]): ComponentType {
  const i18n = createI18n(getDeviceLocale());

  return function NotConfiguredApp() {
    return (
      <AppFrame i18n={i18n}>
        <FullScreenState>
          <StateView
            icon="construct-outline"
            title={i18n.t('errors.notConfiguredTitle')}
            message={i18n.t('errors.notConfiguredMessage', {
              variables: missingVariables.join(', '),
            })}
          />
        </FullScreenState>
      </AppFrame>
    );
  };
}
