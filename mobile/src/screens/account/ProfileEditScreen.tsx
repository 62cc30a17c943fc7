import { profileFieldsSchema } from '@sampan/domain/staff/edits';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routeTypes';
import { useProfile, useSession } from '../../store/session/hooks';
import { FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';

const profileFormSchema = profileFieldsSchema.pick({ displayName: true });

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: 'profile',
    schema: profileFormSchema,
    initialValues: { displayName: useProfile().displayName },
  });

  const saveProfile = async (changes: { displayName: string }) => {
    await engine.submitEdit({ kind: 'profile.update', changes }, changes.displayName);
    clearDraft();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} onSubmit={saveProfile} isDraftRestored={isDraftRestored}>
      <FormTextField control={form.control} name="displayName" label={t('account.displayName')} />
    </FormScreen>
  );
}
