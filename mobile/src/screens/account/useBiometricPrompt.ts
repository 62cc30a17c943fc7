import { useTranslation } from 'react-i18next';

import type { BiometricPrompt } from '../../services/device/biometrics';

export function useBiometricPrompt(): BiometricPrompt {
  const { t } = useTranslation();
  return { promptMessage: t('account.biometrics.prompt'), cancelLabel: t('common.cancel') };
}
