import { zodResolver } from '@hookform/resolvers/zod';
import { RequestRejectedError } from '@sampan/domain/api/callable';
import { newPasswordSchema } from '@sampan/domain/staff/password';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { LoadingView } from '../../components/StateView';
import { usePasswordLinks } from '../../store/passwordLinks';
import { BrandedScreen } from './BrandedScreen';
import { AccountEmailField, NewPasswordFields } from './NewPasswordFields';
import { RequestLinkScreen } from './RequestLinkScreen';
import { useAuthAction } from './useAuthAction';

/** Opened by the link in an invitation or a reset mail, whose single-use code is `code`. */
export function SetPasswordScreen({ code, onClose }: { code: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { verifyLink, setPassword } = usePasswordLinks();
  const [email, setEmail] = useState<string>();
  const [outcome, setOutcome] = useState<'passwordSet' | 'linkExpired'>();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { newPassword: '', confirmation: '' },
  });

  const handleLinkError = (error: unknown) => {
    if (!(error instanceof RequestRejectedError && error.reason === 'linkExpired')) throw error;
    setOutcome('linkExpired');
  };
  const verification = useAuthAction(() => verifyLink(code).then(setEmail, handleLinkError));
  const submission = useAuthAction(
    form.handleSubmit(({ newPassword }) =>
      setPassword(code, newPassword).then(() => setOutcome('passwordSet'), handleLinkError),
    ),
  );
  const startVerification = useEffectEvent(verification.run);
  useEffect(() => startVerification(), []);

  if (outcome === 'linkExpired') {
    return (
      <RequestLinkScreen title={t('account.link.expired')} initialEmail={email} onClose={onClose} />
    );
  }
  if (outcome === 'passwordSet') {
    return (
      <BrandedScreen title={t('account.link.done')} message={t('account.link.doneHint')}>
        <Button label={t('account.link.continue')} onPress={onClose} />
      </BrandedScreen>
    );
  }
  if (verification.errorMessage !== undefined) {
    return (
      <BrandedScreen title={t('account.link.setPassword')}>
        <Callout tone="danger" message={verification.errorMessage} />
        <Button label={t('common.retry')} onPress={verification.run} />
      </BrandedScreen>
    );
  }
  return (
    <BrandedScreen title={t('account.link.setPassword')}>
      {email === undefined ? (
        <LoadingView />
      ) : (
        <FormProvider {...form}>
          <AccountEmailField email={email} />
          <NewPasswordFields />
          <ErrorCallout message={submission.errorMessage} />
          <Button
            label={t('account.link.setPassword')}
            isBusy={submission.isBusy}
            onPress={submission.run}
          />
        </FormProvider>
      )}
    </BrandedScreen>
  );
}
