import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

interface Props<Item> extends Omit<
  FlashListProps<Item>,
  'renderItem' | 'onRefresh' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  row(item: Item): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  onRefresh(): Promise<unknown>;
}

/** A tab's virtualised list of cards: pull to refresh, and tap the tab for the top. */
export function List<Item>({ row, header, empty, onRefresh, ...props }: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const [refreshing, setRefreshing] = useState(false);
  useScrollToTop(list);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  return (
    <FlashList
      ref={list}
      renderItem={({ item }) => <View style={styles.row}>{row(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
      refreshControl={
        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.side, paddingVertical: space.md, gap: space.md },
  row: { paddingHorizontal: space.side, paddingBottom: space.md },
});
