import { useState } from 'react';
import { FlatList, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { itemsOf } from '@/context/api';
import { GUTTER, palette } from '@/helpers/theme';
import { useRetry } from '@/hooks/useRetry';
import { useWide } from '@/hooks/useWide';
import { Spinner } from './EmptyState';
import { useShowing } from './Freshness';
import Loaded from './Loaded';
import { useColumn } from './Screen';

/** A list that loads more as it scrolls and refreshes on a pull. `items` overrides the query's own. */
export default function PagedList({
  query,
  items = itemsOf(query.currentData),
  header,
  empty,
  style,
  List = FlatList,
  ...props
}) {
  const wide = useWide();
  const column = useColumn();
  useRetry(query);
  useShowing(query, items.length > 0);
  const [pulled, setPulled] = useState(false);
  function pull() {
    setPulled(true);
    query.refetch().then(() => setPulled(false));
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.id ?? item.user_id}
      contentContainerStyle={[column, styles.content, wide && styles.lines, style]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={wide ? 24 : 6}
      maxToRenderPerBatch={wide ? 12 : 2}
      windowSize={5}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshControl={
        Platform.OS === 'web' ? undefined : (
          <RefreshControl refreshing={pulled} onRefresh={pull} colors={[palette.leafFill]} />
        )
      }
      ListHeaderComponent={header && <View style={[styles.header, wide && styles.clear]}>{header}</View>}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 48 },
  lines: { gap: 2 },
  header: { gap: 12 },
  clear: { gap: 8, paddingBottom: 6 },
});
