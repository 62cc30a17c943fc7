import { editLibraryContract, type LibraryEdit } from '@sampan/domain/library/api';
import { filterItems, listCategories } from '@sampan/domain/library/items';
import {
  ITEM_COLLECTIONS,
  type Category,
  type CategoryKind,
  type LibraryItem,
} from '@sampan/domain/library/schema';
import { useCallback, useMemo } from 'react';

import { useTable } from './records';
import { useSession } from './session/hooks';

export function useCategories(kind: CategoryKind): Category[] {
  const categories = useTable('categories');
  return useMemo(() => listCategories(categories.values(), kind), [categories, kind]);
}

export function useLibraryItems(
  kind: CategoryKind,
  categoryId: string | null,
  query = '',
): LibraryItem[] {
  const items = useTable(ITEM_COLLECTIONS[kind]);
  return useMemo(() => filterItems(items.values(), categoryId, query), [items, categoryId, query]);
}

/** Library edits are not queued: they need a connection. */
export function useEditLibrary(): (edit: LibraryEdit) => Promise<unknown> {
  const { callFunction } = useSession();
  return useCallback((edit) => callFunction(editLibraryContract, edit), [callFunction]);
}
