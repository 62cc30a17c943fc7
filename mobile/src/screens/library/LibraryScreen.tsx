import {
  ITEM_COLLECTIONS,
  type CategoryKind,
  type LibraryItem,
} from '@sampan/domain/library/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { FilterBar } from '../../components/FilterBar';
import { Column } from '../../components/Layout';
import { getRecordId, RecordList } from '../../components/RecordList';
import { SearchBar } from '../../components/SearchBar';
import { StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCategories, useLibraryItems } from '../../store/library';
import { useActor } from '../../store/session/hooks';
import { ListEmptyState } from '../shared/recordStates';
import { toCategoryOption } from './CategoryField';
import { KindSwitch } from './KindSwitch';
import { LibraryRow } from './LibraryRow';

const renderRow = ({ item }: { item: LibraryItem }) => <LibraryRow item={item} />;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = isManager(useActor());
  const [kind, setKind] = useState<CategoryKind>('video');
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const categories = useCategories(kind);
  // The selected category may be of the other kind, or deleted.
  const categoryId = categories.some(({ id }) => id === selectedId) ? selectedId : null;
  const items = useLibraryItems(kind, categoryId, query);

  const isSearching = query.trim() !== '';
  const isEmpty = !isSearching && items.length === 0;
  const addLabel = t(`library.${kind}.add`);
  const openForm = () =>
    navigation.navigate(
      kind === 'video' ? 'VideoCreate' : 'DocumentCreate',
      categoryId ? { categoryId } : undefined,
    );
  const clearFilters = () => {
    setQuery('');
    setSelectedId(null);
  };

  const header = (
    <Column gap="xs">
      <KindSwitch value={kind} onChange={setKind} />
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
  const managerActions = (
    <>
      <IconButton
        icon="pricetags-outline"
        variant="secondary"
        label={t('library.categories.manage')}
        onPress={() => navigation.navigate('Categories', { kind })}
      />
      {!isEmpty && <IconButton icon="add" variant="primary" label={addLabel} onPress={openForm} />}
    </>
  );

  return (
    <>
      <SearchBar
        query={query}
        onChangeQuery={setQuery}
        placeholder={t(`library.${kind}.search`)}
        action={canEdit && managerActions}
      />
      <RecordList
        data={items}
        renderItem={renderRow}
        keyExtractor={getRecordId}
        scrollResetKey={query}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ListEmptyState collection={ITEM_COLLECTIONS[kind]} isFiltered={isSearching}>
            <StateView
              icon={kind === 'video' ? 'videocam-outline' : 'documents-outline'}
              title={t('library.empty')}
              message={canEdit ? undefined : t('library.emptyHint')}
            >
              {canEdit && <Button icon="add" label={addLabel} onPress={openForm} />}
            </StateView>
          </ListEmptyState>
        }
      />
    </>
  );
}
