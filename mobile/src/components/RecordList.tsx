import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** The search text. The list scrolls to its top when it changes. */
  query?: string;
}

// FlashList otherwise anchors the first visible row, which hides records inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };
/** FlashList's default on phones. Its browser default draws twice as far beyond the screen. */
const DRAW_DISTANCE = 250;
/** Each keystroke replaces every drawn row, so search results draw few ahead until they scroll. */
const SEARCH_DRAW_DISTANCE = 25;

export const getRecordId = ({ id }: { id: string }) => id;

function RowSeparator() {
  return <View style={styles.separator} />;
}

export function RecordList<Item>({ query, ...props }: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // Not `useScrollToTop`, which throws for a list in a sheet outside any screen.
  const navigation = useContext(NavigationContext) as
    BottomTabNavigationProp<ParamListBase> | undefined;
  useEffect(
    () =>
      navigation?.addListener('tabPress', () => listRef.current?.scrollToTop({ animated: true })),
    [navigation],
  );

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      drawDistance={query && !isScrolled ? SEARCH_DRAW_DISTANCE : DRAW_DISTANCE}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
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
