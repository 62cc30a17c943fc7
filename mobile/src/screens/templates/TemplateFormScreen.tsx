import { pickChangedFields, pickSchemaFields } from '@sampan/domain/edits/pickChangedFields';
import type { EditPayload } from '@sampan/domain/edits/edit';
import { localeSchema } from '@sampan/domain/staff/schema';
import {
  templateFieldsSchema,
  type Template,
  type TemplateFields,
} from '@sampan/domain/templates/schema';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../components/Chip';
import { useLocale } from '../../config/i18n';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { generateId } from '../../services/device/generateId';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/session/hooks';
import { LANGUAGE_OPTIONS } from '../account/LanguageSwitch';
import { DeleteButton } from '../shared/DeleteButton';
import { FormField, FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordView } from '../shared/recordStates';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';

function TemplateForm({ template }: { template: Template | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  // A link can carry any text.
  const locale = localeSchema.catch(useLocale()).parse(useRouteParams<'TemplateForm'>()?.locale);
  const blankFields = { locale, title: '', body: '' };
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `template/${template?.id ?? 'new'}`,
    schema: templateFieldsSchema,
    initialValues: pickSchemaFields(templateFieldsSchema, template ?? blankFields),
  });
  const { control } = form;

  const submitAndClose = async (payload: EditPayload) => {
    await engine.submitEdit(payload, form.getValues('title'));
    clearDraft();
    navigation.goBack();
  };
  const saveTemplate = (fields: TemplateFields) =>
    submitAndClose(
      template
        ? {
            kind: 'template.update',
            recordId: template.id,
            changes: pickChangedFields(initialValues, fields),
          }
        : { kind: 'template.create', recordId: generateId(), fields },
    );

  return (
    <FormScreen form={form} onSubmit={saveTemplate} isDraftRestored={isDraftRestored}>
      <FormField control={control} name="locale">
        {(field) => (
          <ChipField {...field} label={t('account.language')} options={LANGUAGE_OPTIONS} />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="title"
        label={t('templates.fields.title')}
        hint={t('templates.titleHint')}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('templates.fields.body')}
        hint={t('templates.placeholderHint')}
      />
      {template && (
        <DeleteButton
          title={t('templates.deleteTitle')}
          message={t('templates.deleteMessage')}
          onDelete={() => submitAndClose({ kind: 'template.delete', recordId: template.id })}
        />
      )}
    </FormScreen>
  );
}

export function TemplateFormScreen() {
  const templateId = useRouteParams<'TemplateForm'>()?.templateId;
  const template = useLastDefined(useRecord('templates', templateId));
  if (templateId && !template) return <MissingRecordView collection="templates" id={templateId} />;
  return <TemplateForm template={template} />;
}
