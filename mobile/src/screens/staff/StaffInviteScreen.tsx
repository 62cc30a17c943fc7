import { newStaffSchema, type NewStaff } from '@sampan/domain/staff/api';
import { canManageRole } from '@sampan/domain/staff/policy';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { ChipField } from '../../components/Chip';
import { showToast } from '../../components/Toast';
import { useLocale } from '../../config/i18n';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useActor } from '../../store/session/hooks';
import { useInvitations } from '../../store/staffManagement';
import { LANGUAGE_OPTIONS } from '../account/LanguageSwitch';
import { EMAIL_INPUT_PROPS, FormField, FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';
import { RoleField } from './staffParts';

export function StaffInviteScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canChooseRole = canManageRole(useActor(), 'manager');
  const { inviteStaff } = useInvitations();
  const { form, isDraftRestored, clearDraft } = useDraftForm<NewStaff, NewStaff>({
    draftKey: 'invitation',
    schema: newStaffSchema,
    initialValues: { displayName: '', email: '', role: 'staff', locale: useLocale() },
  });
  const { control } = form;

  const sendInvitation = async (newStaff: NewStaff) => {
    await inviteStaff(newStaff);
    clearDraft();
    showToast(t('staff.linkSent', { email: newStaff.email }));
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      onSubmit={sendInvitation}
      submitLabel={t('staff.sendInvitation')}
      isDraftRestored={isDraftRestored}
      reasonMessages={t('staff.failures', { returnObjects: true })}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        autoCapitalize="words"
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.email')}
      />
      {canChooseRole && (
        <FormField control={control} name="role">
          {(field) => <RoleField {...field} />}
        </FormField>
      )}
      <FormField control={control} name="locale">
        {(field) => (
          <ChipField {...field} label={t('staff.mailLanguage')} options={LANGUAGE_OPTIONS} />
        )}
      </FormField>
      <Callout icon="mail-outline" message={t('staff.inviteHint')} />
    </FormScreen>
  );
}
