import { formatDuration, formatFileSize } from '@sampan/domain/library/format';
import { isVideo } from '@sampan/domain/library/items';
import type { LibraryItem } from '@sampan/domain/library/schema';

import { useDateFormatter } from '../../config/dateFormat';

interface ItemFact {
  field: 'duration' | 'type' | 'size' | 'updatedAt';
  text: string;
}

/** What a row and a detail screen say about `item`, without the facts that are unknown. */
export function useItemFacts(item: LibraryItem): ItemFact[] {
  const { formatDate } = useDateFormatter();
  const facts: ItemFact[] = isVideo(item)
    ? [{ field: 'duration', text: item.durationSec ? formatDuration(item.durationSec) : '' }]
    : [
        { field: 'type', text: item.fileExtension.slice(1).toUpperCase() },
        { field: 'size', text: formatFileSize(item.sizeBytes) },
      ];
  facts.push({ field: 'updatedAt', text: formatDate(item.updatedAt) });
  return facts.filter(({ text }) => text !== '');
}
