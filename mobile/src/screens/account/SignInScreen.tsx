import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@sampan/domain/validation/fields';
import { encodeValidationMessage } from '@sampan/domain/validation/messages';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useSessionController } from '../../store/session/hooks';
import type { SignInFailure } from '../../store/session/SessionController';
import { EMAIL_INPUT_PROPS, FormTextField } from '../shared/formFields';
import { useAction } from '../shared/useAction';
import { BrandedScreen } from './BrandedScreen';
import { PasswordField } from './PasswordField';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, encodeValidationMessage('required')),
});

export function SignInScreen() {
  const { t } = useTranslation();
  const controller = useSessionController();
  const signOutReason = useStore(controller.store, (state) =>
    state.status === 'signedOut' ? state.reason : undefined,
  );
  const [failure, setFailure] = useState<SignInFailure | undefined>(signOutReason);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAction(
    handleSubmit(async ({ email, password }) => {
      setFailure(undefined);
      setFailure(await controller.signIn(email, password));
    }),
  );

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
      {failure && <Callout tone="danger" message={t(`account.signInFailures.${failure}`)} />}
      <Button label={t('account.signIn')} isBusy={signIn.isBusy} onPress={signIn.run} />
    </BrandedScreen>
  );
}
