import { MAX_DOCUMENT_MEGABYTES } from '@sampan/domain/library/api';
import { formatFileSize } from '@sampan/domain/library/format';
import { useTranslation } from 'react-i18next';

import { Field, FieldButton } from '../../components/Field';
import type { PickedFile } from '../../services/device/files/types';
import { useAction } from '../shared/useAction';
import { pickDocumentFile } from './useDocumentUpload';
import { useLibraryReasons } from './useLibraryReasons';

interface FileFieldProps {
  value: PickedFile | undefined;
  onChange: (file: PickedFile) => void;
  error: string | undefined;
  disabled: boolean;
}

export function FileField({ value, onChange, error, disabled }: FileFieldProps) {
  const { t } = useTranslation();
  const label = t('library.fields.file');
  const picking = useAction(
    async () => {
      const file = await pickDocumentFile();
      if (file) onChange(file);
    },
    { reasonMessages: useLibraryReasons(), showsErrorInline: true },
  );

  return (
    <Field
      label={label}
      hint={t('library.document.fileHint', { limit: MAX_DOCUMENT_MEGABYTES })}
      error={picking.errorMessage ?? error}
    >
      <FieldButton
        label={label}
        icon="attach"
        text={
          value
            ? `${value.name} · ${formatFileSize(value.sizeBytes)}`
            : t('library.document.chooseFile')
        }
        isPlaceholder={!value}
        disabled={disabled}
        onPress={() => picking.run()}
      />
    </Field>
  );
}
