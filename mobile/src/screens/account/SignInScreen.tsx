import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordSchema } from '@sampan/domain/staff/password';
import { emailSchema } from '@sampan/domain/validation/fields';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { useSessionController } from '../../store/session/hooks';
import { EMAIL_INPUT_PROPS, FormTextField } from '../shared/formFields';
import { BrandedScreen } from './BrandedScreen';
import { PasswordField } from './PasswordField';
import { useAuthAction } from './useAuthAction';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ onForgotPassword }: { onForgotPassword: (email: string) => void }) {
  const { t } = useTranslation();
  const controller = useSessionController();
  const signOutReason = useStore(controller.store, (state) =>
    state.status === 'signedOut' ? state.reason : undefined,
  );
  const { control, handleSubmit, setFocus, getValues, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAuthAction(
    handleSubmit(({ email, password }) => controller.signIn(email, password)),
  );
  const errorMessage =
    signOutReason && !formState.isSubmitted
      ? t(`account.failures.${signOutReason}`)
      : signIn.errorMessage;

  return (
    <BrandedScreen>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorCallout message={errorMessage} />
      <Button label={t('account.signIn')} isBusy={signIn.isBusy} onPress={signIn.run} />
      <Button
        variant="text"
        label={t('account.link.forgot')}
        onPress={() => onForgotPassword(getValues('email'))}
      />
    </BrandedScreen>
  );
}
