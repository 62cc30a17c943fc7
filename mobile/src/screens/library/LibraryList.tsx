import {
  ITEM_COLLECTIONS,
  type CategoryKind,
  type LibraryItem,
} from '@sampan/domain/library/schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { FilterBar } from '../../components/FilterBar';
import { Column } from '../../components/Layout';
import { getRecordId, RecordList } from '../../components/RecordList';
import { SearchBar } from '../../components/SearchBar';
import { StateView } from '../../components/StateView';
import { useCategories, useLibraryItems } from '../../store/library';
import { ListEmptyState } from '../shared/recordStates';
import { toCategoryOption } from './CategoryField';
import { LibraryRow } from './LibraryRow';

interface LibraryListProps {
  kind: CategoryKind;
  onSelect: (item: LibraryItem) => void;
  /** Receives the selected category. Without it there is no Add button. */
  onAdd?: (categoryId: string | null) => void;
  /** Shown beside the search field. */
  searchAction?: ReactNode;
  /** Shown above the category chips. */
  header: ReactNode;
}

/** The videos or the documents, with search and a category filter. */
export function LibraryList({ kind, onSelect, onAdd, searchAction, header }: LibraryListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const categories = useCategories(kind);
  // The selected category may be of the other kind, or deleted.
  const categoryId = categories.some(({ id }) => id === selectedId) ? selectedId : null;
  const items = useLibraryItems(kind, categoryId, query);

  const isSearching = query.trim() !== '';
  const isEmpty = !isSearching && items.length === 0;
  const addButtonProps = onAdd && {
    label: t(`library.${kind}.add`),
    onPress: () => onAdd(categoryId),
  };
  const clearFilters = () => {
    setQuery('');
    setSelectedId(null);
  };

  const filters = (
    <Column gap="xs">
      {header}
      <ChipGroup
        label={t('library.fields.category')}
        options={[
          { value: null, label: t('library.allCategories') },
          ...categories.map(toCategoryOption),
        ]}
        value={categoryId}
        onChange={setSelectedId}
      />
      <FilterBar
        resultSummary={t(`library.${kind}.count`, { count: items.length })}
        onClear={isSearching ? clearFilters : undefined}
      />
    </Column>
  );

  return (
    <>
      <SearchBar
        query={query}
        onChangeQuery={setQuery}
        placeholder={t(`library.${kind}.search`)}
        action={
          <>
            {searchAction}
            {addButtonProps && !isEmpty && (
              <IconButton {...addButtonProps} icon="add" variant="primary" />
            )}
          </>
        }
      />
      <RecordList
        data={items}
        renderItem={({ item }) => <LibraryRow item={item} onPress={() => onSelect(item)} />}
        keyExtractor={getRecordId}
        query={query}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          <ListEmptyState collection={ITEM_COLLECTIONS[kind]} isFiltered={isSearching}>
            <StateView
              icon={kind === 'video' ? 'videocam-outline' : 'documents-outline'}
              title={t('library.empty')}
              message={onAdd ? undefined : t('library.emptyHint')}
            >
              {addButtonProps && <Button {...addButtonProps} icon="add" />}
            </StateView>
          </ListEmptyState>
        }
      />
    </>
  );
}
