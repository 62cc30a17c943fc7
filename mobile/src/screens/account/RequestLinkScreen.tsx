import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@sampan/domain/validation/fields';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { useLocale } from '../../config/i18n';
import { usePasswordLinks } from '../../store/passwordLinks';
import { EMAIL_INPUT_PROPS, FormTextField } from '../shared/formFields';
import { BrandedScreen } from './BrandedScreen';
import { useAuthAction } from './useAuthAction';

const requestSchema = z.object({ email: emailSchema });

interface RequestLinkScreenProps {
  title: string;
  initialEmail?: string;
  onClose: () => void;
}

/** Mails a link to the Set password screen. */
export function RequestLinkScreen({ title, initialEmail = '', onClose }: RequestLinkScreenProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { sendLink } = usePasswordLinks();
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useAuthAction(
    handleSubmit(async ({ email }) => {
      setRecipient(undefined);
      await sendLink({ email, locale });
      setRecipient(email);
    }),
  );

  return (
    <BrandedScreen title={title} message={t('account.link.requestHint')}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={() => request.run()}
      />
      <ErrorCallout message={request.errorMessage} />
      {recipient !== undefined && (
        <Callout
          tone="success"
          icon="mail-outline"
          message={t('account.link.sent', { email: recipient })}
        />
      )}
      <Button label={t('account.link.send')} isBusy={request.isBusy} onPress={request.run} />
      <Button variant="text" label={t('common.back')} onPress={onClose} />
    </BrandedScreen>
  );
}
