import { RequestRejectedError } from '@sampan/domain/api/callable';
import { hasFields, pickChangedFields } from '@sampan/domain/edits/pickChangedFields';
import { getFileStem } from '@sampan/domain/files/fileName';
import {
  documentFieldsSchema,
  type DocumentFields,
  type LibraryDocument,
} from '@sampan/domain/library/schema';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '../../components/ScrollScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import type { PickedFile } from '../../services/device/files/types';
import { generateId } from '../../services/device/generateId';
import { useEditLibrary } from '../../store/library';
import { useRecord } from '../../store/records';
import { FormField, FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordView } from '../shared/recordStates';
import { TransferProgress } from '../shared/TransferProgress';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import { CategoryField } from './CategoryField';
import { FileField } from './FileField';
import { useDocumentUpload } from './useDocumentUpload';
import { useLibraryReasons } from './useLibraryReasons';

function DocumentFormFields({ control }: { control: Control<DocumentFields, unknown> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="name" label={t('library.fields.name')} />
      <FormField control={control} name="categoryId">
        {(field) => <CategoryField {...field} kind="document" />}
      </FormField>
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('library.fields.description')}
      />
    </>
  );
}

export function DocumentCreateScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editLibrary = useEditLibrary();
  const reasonMessages = useLibraryReasons();
  const { uploadFile, progress, cancel } = useDocumentUpload();
  const { categoryId = '' } = useRouteParams<'DocumentCreate'>() ?? {};
  const [documentId] = useState(generateId);
  // Not part of the draft: a picked file is no longer readable after a restart.
  const [pickedFile, setPickedFile] = useState<PickedFile>();
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: 'document/new',
    schema: documentFieldsSchema,
    initialValues: { name: '', categoryId, description: '' },
  });
  const isFileMissing = form.formState.isSubmitted && !pickedFile;

  const selectFile = (file: PickedFile) => {
    const name = form.getValues('name');
    const hasCustomName = name !== '' && name !== getFileStem(pickedFile?.name ?? '');
    if (!hasCustomName) form.setValue('name', getFileStem(file.name), { shouldValidate: true });
    setPickedFile(file);
  };

  const createDocument = async () => {
    if (!pickedFile) throw new RequestRejectedError('fileRequired');
    const file = await uploadFile(pickedFile);
    if (!file) return;
    // The fields are read again, because they can be edited during the upload.
    await form.handleSubmit(async (fields) => {
      await editLibrary({ kind: 'document.create', recordId: documentId, fields, file });
      clearDraft();
      if (navigation.isFocused()) navigation.replace('DocumentDetail', { documentId });
    })();
  };

  return (
    <>
      <FormScreen
        form={form}
        onSubmit={createDocument}
        isDraftRestored={isDraftRestored}
        reasonMessages={reasonMessages}
      >
        <FileField
          value={pickedFile}
          onChange={selectFile}
          error={isFileMissing ? t('errors.validation.required') : undefined}
          disabled={progress !== undefined}
        />
        {/* The inputs are uncontrolled, so they show a name from `selectFile` only when remounted. */}
        <DocumentFormFields key={pickedFile?.uri} control={form.control} />
      </FormScreen>
      {progress !== undefined && (
        <ScreenFooter>
          <TransferProgress
            label={t('library.document.uploading')}
            progress={progress}
            onCancel={cancel}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function DocumentEditForm({ document }: { document: LibraryDocument }) {
  const { id, name, categoryId, description } = document;
  const navigation = useAppNavigation();
  const editLibrary = useEditLibrary();
  const reasonMessages = useLibraryReasons();
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `document/${id}`,
    schema: documentFieldsSchema,
    initialValues: { name, categoryId, description },
  });

  const updateDocument = async (fields: DocumentFields) => {
    const changes = pickChangedFields(initialValues, fields);
    if (hasFields(changes)) await editLibrary({ kind: 'document.update', recordId: id, changes });
    clearDraft();
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      onSubmit={updateDocument}
      isDraftRestored={isDraftRestored}
      reasonMessages={reasonMessages}
    >
      <DocumentFormFields control={form.control} />
    </FormScreen>
  );
}

export function DocumentEditScreen() {
  const { documentId } = useRouteParams<'DocumentEdit'>();
  const document = useLastDefined(useRecord('documents', documentId));
  if (!document) return <MissingRecordView collection="documents" id={documentId} />;
  return <DocumentEditForm document={document} />;
}
