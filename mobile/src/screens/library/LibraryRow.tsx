import { getItemTitle, isVideo } from '@sampan/domain/library/items';
import type { LibraryItem } from '@sampan/domain/library/schema';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { ItemIcon } from './ItemIcon';
import { useItemFacts } from './useItemFacts';

export function LibraryRow({ item }: { item: LibraryItem }) {
  const navigation = useAppNavigation();
  const category = useRecord('categories', item.categoryId);
  const facts = useItemFacts(item);
  const openDetail = () =>
    isVideo(item)
      ? navigation.navigate('VideoDetail', { videoId: item.id })
      : navigation.navigate('DocumentDetail', { documentId: item.id });

  return (
    <PressableCard testID="library-row" onPress={openDetail}>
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
