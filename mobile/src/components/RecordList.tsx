import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this value changes, as after a new search. */
  scrollResetKey?: string;
}

// FlashList otherwise anchors the first visible row, which hides records inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };
/** FlashList's default on phones. Its browser default draws twice as far beyond the screen. */
const DRAW_DISTANCE = 250;

export const getRecordId = ({ id }: { id: string }) => id;

function RowSeparator() {
  return <View style={styles.separator} />;
}

export function RecordList<Item>({ scrollResetKey, ...props }: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  separator: { height: 10 },
});
