import { zodResolver } from '@hookform/resolvers/zod';
import {
  categoryFieldsSchema,
  type Category,
  type CategoryKind,
} from '@sampan/domain/library/schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { Sheet, SheetBody } from '../../components/Sheet';
import { generateId } from '../../services/device/generateId';
import { useEditLibrary } from '../../store/library';
import { FormTextField } from '../shared/formFields';
import { useAction } from '../shared/useAction';
import { useLibraryReasons } from './useLibraryReasons';

interface CategoryNameModalProps {
  kind: CategoryKind;
  /** The category to rename. Without it, a new one is added. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategoryNameModal({ kind, category, onSaved, onClose }: CategoryNameModalProps) {
  const { t } = useTranslation();
  const editLibrary = useEditLibrary();
  const [recordId] = useState(() => category?.id ?? generateId());
  const form = useForm({
    resolver: zodResolver(categoryFieldsSchema),
    defaultValues: { name: category?.name ?? '' },
  });

  const saveCategory = form.handleSubmit(async ({ name }) => {
    await editLibrary(
      category
        ? { kind: 'category.rename', recordId, name }
        : { kind: 'category.create', recordId, name, categoryKind: kind },
    );
    onSaved?.(recordId);
    onClose();
  });
  const save = useAction(() => saveCategory(), {
    reasonMessages: useLibraryReasons(),
    showsErrorInline: true,
  });

  return (
    <Sheet
      title={
        category
          ? t('library.categories.rename', { name: category.name })
          : t('library.categories.add')
      }
      onClose={onClose}
    >
      <SheetBody
        footer={<Button label={t('common.save')} isBusy={save.isBusy} onPress={save.run} />}
      >
        <FormTextField
          autoFocus
          control={form.control}
          name="name"
          label={t('library.categories.name')}
          enterKeyHint="done"
          onSubmitEditing={() => save.run()}
        />
        <ErrorCallout message={save.errorMessage} />
      </SheetBody>
    </Sheet>
  );
}
