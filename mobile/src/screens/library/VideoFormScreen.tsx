import { hasFields, pickChangedFields } from '@sampan/domain/edits/pickChangedFields';
import { videoFieldsSchema, type Video, type VideoFields } from '@sampan/domain/library/schema';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { generateId } from '../../services/device/generateId';
import { useEditLibrary } from '../../store/library';
import { useRecord } from '../../store/records';
import { FormField, FormTextField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordView } from '../shared/recordStates';
import { useDraftForm } from '../shared/useDraftForm';
import { useLastDefined } from '../shared/useLastDefined';
import { CategoryField } from './CategoryField';
import { useLibraryReasons } from './useLibraryReasons';

function VideoFormFields({ control }: { control: Control<VideoFields, unknown, VideoFields> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="title" label={t('library.fields.title')} />
      <FormTextField
        control={control}
        name="url"
        label={t('library.fields.url')}
        hint={t('library.video.urlHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="categoryId">
        {(field) => <CategoryField {...field} kind="video" />}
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

export function VideoCreateScreen() {
  const navigation = useAppNavigation();
  const editLibrary = useEditLibrary();
  const reasonMessages = useLibraryReasons();
  const { categoryId = '' } = useRouteParams<'VideoCreate'>() ?? {};
  const [videoId] = useState(generateId);
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: 'video/new',
    schema: videoFieldsSchema,
    initialValues: { title: '', url: '', categoryId, description: '' },
  });

  const createVideo = async (fields: VideoFields) => {
    await editLibrary({ kind: 'video.create', recordId: videoId, fields });
    clearDraft();
    if (navigation.isFocused()) navigation.replace('VideoDetail', { videoId });
  };

  return (
    <FormScreen
      form={form}
      onSubmit={createVideo}
      isDraftRestored={isDraftRestored}
      reasonMessages={reasonMessages}
    >
      <VideoFormFields control={form.control} />
    </FormScreen>
  );
}

function VideoEditForm({ video: { id, title, url, categoryId, description } }: { video: Video }) {
  const navigation = useAppNavigation();
  const editLibrary = useEditLibrary();
  const reasonMessages = useLibraryReasons();
  const { form, initialValues, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `video/${id}`,
    schema: videoFieldsSchema,
    initialValues: { title, url, categoryId, description },
  });

  const updateVideo = async (fields: VideoFields) => {
    const changes = pickChangedFields(initialValues, fields);
    if (hasFields(changes)) await editLibrary({ kind: 'video.update', recordId: id, changes });
    clearDraft();
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      onSubmit={updateVideo}
      isDraftRestored={isDraftRestored}
      reasonMessages={reasonMessages}
    >
      <VideoFormFields control={form.control} />
    </FormScreen>
  );
}

export function VideoEditScreen() {
  const { videoId } = useRouteParams<'VideoEdit'>();
  const video = useLastDefined(useRecord('videos', videoId));
  if (!video) return <MissingRecordView collection="videos" id={videoId} />;
  return <VideoEditForm video={video} />;
}
