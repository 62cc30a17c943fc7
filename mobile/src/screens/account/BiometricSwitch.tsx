import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Sheet, SheetBody } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { reportError } from '../../services/reportError';
import { useServices } from '../../store/appServices';
import { useLockState, useSessionController } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';
import { RepeatSignInForm } from './RepeatSignInForm';
import { useBiometricPrompt } from './useBiometricPrompt';

/** Undefined until known. It is read again on return, as from the device's settings. */
function useIsEnrolled(): boolean | undefined {
  const { biometrics } = useServices();
  const [isEnrolled, setIsEnrolled] = useState<boolean>();

  useEffect(() => {
    const readEnrollment = () => {
      biometrics
        .isEnrolled()
        .then(setIsEnrolled, (error: unknown) => reportError('read biometric enrollment', error));
    };
    readEnrollment();
    const subscription = AppState.addEventListener('change', readEnrollment);
    return () => subscription.remove();
  }, [biometrics]);
  return isEnrolled;
}

export function BiometricSwitch() {
  const { t } = useTranslation();
  const { lock } = useSessionController();
  const { isBiometricEnabled, hasEnteredPassword } = useLockState();
  const isEnrolled = useIsEnrolled();
  const prompt = useBiometricPrompt();
  const [isAskingPassword, setIsAskingPassword] = useState(false);

  const enabling = useAction(async () => {
    setIsAskingPassword(false);
    const result = await lock.enableBiometrics(prompt);
    if (result === 'success' || result === 'cancelled') return;
    showToast(t(`account.biometrics.results.${result}`), { tone: 'danger' });
  });
  const disabling = useAction(() => lock.disableBiometrics());

  const handleChange = (shouldEnable: boolean) => {
    if (!shouldEnable) disabling.run();
    else if (hasEnteredPassword) enabling.run();
    else setIsAskingPassword(true);
  };

  return (
    <>
      <SwitchRow
        label={t('account.biometrics.enable')}
        hint={t(
          isEnrolled === false ? 'account.biometrics.notEnrolled' : 'account.biometrics.hint',
        )}
        value={isBiometricEnabled}
        disabled={!isEnrolled && !isBiometricEnabled}
        onChange={handleChange}
      />
      {isAskingPassword && (
        <Sheet
          title={t('account.biometrics.enable')}
          subtitle={t('account.biometrics.passwordFirst')}
          onClose={() => setIsAskingPassword(false)}
        >
          <SheetBody>
            <RepeatSignInForm onSignedIn={enabling.run} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
