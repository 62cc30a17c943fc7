import type { Category } from '@sampan/domain/library/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { ChipField } from '../../components/Chip';
import { Sheet, SheetBody } from '../../components/Sheet';
import { useCategories, useEditLibrary, useLibraryItems } from '../../store/library';
import { useAction } from '../shared/useAction';
import { toCategoryOption } from './CategoryField';
import { useLibraryReasons } from './useLibraryReasons';

interface DeleteCategoryModalProps {
  category: Category;
  onClose: () => void;
}

export function DeleteCategoryModal({ category, onClose }: DeleteCategoryModalProps) {
  const { id: recordId, kind, name } = category;
  const { t } = useTranslation();
  const editLibrary = useEditLibrary();
  const itemCount = useLibraryItems(kind, recordId).length;
  const destinations = useCategories(kind).filter(({ id }) => id !== recordId);
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const deletion = useAction(
    async () => {
      await editLibrary({ kind: 'category.delete', recordId, destinationId });
      onClose();
    },
    { reasonMessages: useLibraryReasons(), showsErrorInline: true },
  );

  const hasItems = itemCount > 0;
  const deleteButton = (
    <Button
      variant="danger"
      label={t(hasItems ? 'library.categories.moveAndDelete' : 'common.delete')}
      disabled={hasItems && destinationId === null}
      isBusy={deletion.isBusy}
      onPress={deletion.run}
    />
  );

  return (
    <Sheet
      title={t('library.categories.delete', { name })}
      subtitle={t(`library.${kind}.count`, { count: itemCount })}
      onClose={onClose}
    >
      <SheetBody footer={deleteButton}>
        {!hasItems && <AppText tone="secondary">{t('library.categories.deleteEmpty')}</AppText>}
        {hasItems && destinations.length === 0 && (
          <Callout tone="warning" message={t('library.categories.needsDestination')} />
        )}
        {hasItems && destinations.length > 0 && (
          <ChipField
            label={t('library.categories.destination')}
            options={destinations.map(toCategoryOption)}
            value={destinationId}
            onChange={setDestinationId}
          />
        )}
        <ErrorCallout message={deletion.errorMessage} />
      </SheetBody>
    </Sheet>
  );
}
