import { buildSearchKey, createSearchMatcher } from '../search/searchTerms';
import type { Category, CategoryKind, LibraryDocument, LibraryItem, Video } from './schema';

export function isVideo(item: LibraryItem): item is Video {
  return 'url' in item;
}

export function getItemTitle(item: LibraryItem): string {
  return isVideo(item) ? item.title : item.name;
}

/** The document's name with the extension of its current file. */
export function getDocumentFileName({
  name,
  fileExtension,
}: Pick<LibraryDocument, 'name' | 'fileExtension'>): string {
  return name.toLowerCase().endsWith(fileExtension.toLowerCase()) ? name : name + fileExtension;
}

/** The categories of `kind` in display order. */
export function listCategories(categories: Iterable<Category>, kind: CategoryKind): Category[] {
  return [...categories]
    .filter((category) => category.kind === kind)
    .sort((first, second) => first.order - second.order);
}

function getSearchKey(item: LibraryItem): string {
  return buildSearchKey([isVideo(item) ? item.title : getDocumentFileName(item), item.description]);
}

/** Most recently updated first. A null `categoryId` matches every category. */
export function filterItems(
  items: Iterable<LibraryItem>,
  categoryId: string | null,
  query: string,
): LibraryItem[] {
  const matchesQuery = createSearchMatcher(query);
  return [...items]
    .filter((item) => categoryId === null || item.categoryId === categoryId)
    .filter((item) => query === '' || matchesQuery(getSearchKey(item)))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}
