import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import type { BiometricResult } from '../../services/device/biometrics';
import { useLockState, useProfile, useSessionController } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';
import { BrandedScreen } from './BrandedScreen';
import { RepeatSignInForm } from './RepeatSignInForm';
import { useSignOut } from './SignOutButton';
import { useBiometricPrompt } from './useBiometricPrompt';

/** Sign-in for the person whose session is open under the cover. */
export function LockScreen() {
  const { t } = useTranslation();
  const { lock } = useSessionController();
  const { passwordRequiredReason } = useLockState();
  const { displayName, email } = useProfile();
  const prompt = useBiometricPrompt();
  const signOut = useSignOut();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [result, setResult] = useState<BiometricResult>();
  const unlock = useAction(
    async () => {
      setResult(undefined);
      setResult(await lock.unlockWithBiometrics(prompt));
    },
    { showsErrorInline: true },
  );
  const errorMessage =
    result === 'failed' || result === 'unavailable'
      ? t(`account.biometrics.results.${result}`)
      : unlock.errorMessage;

  return (
    <BrandedScreen title={displayName} message={email}>
      {passwordRequiredReason ? (
        <Callout message={t(`account.lock.reasons.${passwordRequiredReason}`)} />
      ) : (
        <>
          <ErrorCallout message={errorMessage} />
          <Button
            variant={prefersPassword ? 'secondary' : 'primary'}
            icon="finger-print"
            label={t('account.biometrics.signIn')}
            isBusy={unlock.isBusy}
            onPress={unlock.run}
          />
        </>
      )}
      {passwordRequiredReason || prefersPassword ? (
        <RepeatSignInForm />
      ) : (
        <Button
          variant="secondary"
          label={t('account.lock.usePassword')}
          onPress={() => setPrefersPassword(true)}
        />
      )}
      <Button
        variant="text"
        label={t('account.lock.useAnotherAccount')}
        isBusy={signOut.isBusy}
        onPress={signOut.run}
      />
    </BrandedScreen>
  );
}
