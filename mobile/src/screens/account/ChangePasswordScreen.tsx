import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema, type PasswordChange } from '@sampan/domain/staff/password';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useProfile, useSessionController } from '../../store/session/hooks';
import { FormScreen } from '../shared/FormScreen';
import { AccountEmailField, NewPasswordFields } from './NewPasswordFields';
import { PasswordField } from './PasswordField';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const controller = useSessionController();
  const { email } = useProfile();
  // Not `useDraftForm`, which would store the passwords.
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  const changePassword = async (change: PasswordChange) => {
    await controller.changePassword(change);
    showToast(t('account.passwordChanged'));
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        onSubmit={changePassword}
        submitLabel={t('account.changePassword')}
        reasonMessages={{
          ...t('account.failures', { returnObjects: true }),
          wrongCredentials: t('account.wrongCurrentPassword'),
        }}
      >
        <AccountEmailField email={email} />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordFields />
        <AppText variant="caption" tone="muted">
          {t('account.changePasswordHint')}
        </AppText>
      </FormScreen>
    </FormProvider>
  );
}
