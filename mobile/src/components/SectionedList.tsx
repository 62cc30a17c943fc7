import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { RecordList } from './RecordList';

export interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

type ListRow<Item> = { key: string } & ({ title: string } | { item: Item });

interface SectionedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  /** A section without items is omitted. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function SectionedList<Item>({
  sections,
  getKey,
  renderRow,
  ...props
}: SectionedListProps<Item>) {
  const rows = sections.flatMap<ListRow<Item>>(({ title, items }, sectionIndex) =>
    items.length === 0
      ? []
      : [
          { key: String(sectionIndex), title },
          ...items.map((item) => ({ key: `${sectionIndex}/${getKey(item)}`, item })),
        ],
  );

  return (
    <RecordList
      {...props}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={(row) => ('title' in row ? 'title' : 'item')}
      renderItem={({ item: row }) =>
        'title' in row ? (
          <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
            {row.title}
          </AppText>
        ) : (
          renderRow(row.item)
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm },
});
