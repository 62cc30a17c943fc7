import type { Category } from '@sampan/domain/library/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { cardStyles } from '../../components/Card';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { useLibraryItems } from '../../store/library';
import { CategoryNameModal } from './CategoryNameModal';
import { DeleteCategoryModal } from './DeleteCategoryModal';

interface CategoryRowProps {
  category: Category;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function CategoryRow({ category, canMoveUp, canMoveDown, onMove }: CategoryRowProps) {
  const { id, kind, name } = category;
  const { t } = useTranslation();
  const itemCount = useLibraryItems(kind, id).length;
  const [openModal, setOpenModal] = useState<'rename' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);

  return (
    <Row wrap testID="category-row" style={[cardStyles.dividedItem, styles.row]}>
      <Column gap="none" style={layoutStyles.grow}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {t(`library.${kind}.count`, { count: itemCount })}
        </AppText>
      </Column>
      <Row gap="none">
        <IconButton
          icon="arrow-up"
          label={t('library.categories.moveUp', { name })}
          disabled={!canMoveUp}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('library.categories.moveDown', { name })}
          disabled={!canMoveDown}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon="create-outline"
          label={t('library.categories.rename', { name })}
          onPress={() => setOpenModal('rename')}
        />
        <IconButton
          icon="trash-outline"
          label={t('library.categories.delete', { name })}
          onPress={() => setOpenModal('delete')}
        />
      </Row>
      {openModal === 'rename' && (
        <CategoryNameModal kind={kind} category={category} onClose={closeModal} />
      )}
      {openModal === 'delete' && <DeleteCategoryModal category={category} onClose={closeModal} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
});
