import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordSchema } from '@sampan/domain/staff/password';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { useSessionController } from '../../store/session/hooks';
import { PasswordField } from './PasswordField';
import { useAuthAction } from './useAuthAction';

const formSchema = z.object({ password: currentPasswordSchema });

/** Asks the signed-in person for their password. */
export function RepeatSignInForm({ onSignedIn }: { onSignedIn?: () => void }) {
  const { t } = useTranslation();
  const controller = useSessionController();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const signIn = useAuthAction(
    handleSubmit(async ({ password }) => {
      await controller.repeatSignIn(password);
      onSignedIn?.();
    }),
  );

  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.lock.passwordHint')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorCallout message={signIn.errorMessage} />
      <Button label={t('account.signIn')} isBusy={signIn.isBusy} onPress={signIn.run} />
    </>
  );
}
