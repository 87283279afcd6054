import { useState } from 'react';
import { FlatList, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { itemsOf } from '@/context/api';
import { COLUMN, GUTTER, palette } from '@/helpers/theme';
import { Spinner } from './EmptyState';
import Loaded from './Loaded';

/** A list that loads more as it scrolls and refreshes on a pull. `items` overrides the query's own. */
export default function PagedList({ query, items = itemsOf(query.currentData), header, empty, style, ...props }) {
  const [pulled, setPulled] = useState(false);
  function pull() {
    setPulled(true);
    query.refetch().then(() => setPulled(false));
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id ?? item.user_id}
      contentContainerStyle={[styles.content, style]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={5}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshControl={
        Platform.OS === 'web' ? undefined : (
          <RefreshControl refreshing={pulled} onRefresh={pull} colors={[palette.leafFill]} />
        )
      }
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingBottom: 48 },
  header: { gap: 12 },
});
