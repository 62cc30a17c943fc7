import { getItemTitle } from '@sampan/domain/library/items';
import type { LibraryItem } from '@sampan/domain/library/schema';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useRecord } from '../../store/records';
import { ItemIcon } from './ItemIcon';
import { useItemFacts } from './useItemFacts';

export function LibraryRow({ item, onPress }: { item: LibraryItem; onPress: () => void }) {
  const category = useRecord('categories', item.categoryId);
  const facts = useItemFacts(item);

  return (
    <PressableCard testID="library-row" onPress={onPress}>
      <Row gap="md">
        <ItemIcon item={item} />
        <Column fill gap="xs">
          <AppText variant="title" numberOfLines={2}>
            {getItemTitle(item)}
          </AppText>
          <AppText variant="label" tone="secondary" numberOfLines={1}>
            {category?.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {facts.map(({ text }) => text).join(' · ')}
          </AppText>
        </Column>
      </Row>
    </PressableCard>
  );
}
