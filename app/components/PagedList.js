import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../constants/theme';
import ErrorNotice from './ErrorNotice';
import Spinner from './Spinner';

const idOf = ({ id }) => id;

/** A failed page waits for Retry, since the list would otherwise ask for it again and again. */
export function loadMore(query) {
  if (query.hasNextPage && !query.isFetchNextPageError)
    query.fetchNextPage({ cancelRefetch: false });
}

/** Stands where the next page of `query` will appear. */
export function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Spinner style={styles.nextPage} />;
  return (
    <ErrorNotice
      error={query.isFetchNextPageError && query.error}
      onRetry={query.fetchNextPage}
      style={styles.nextPage}
    />
  );
}

/** Loads the pages of `query` as the rider scrolls down, and refreshes it on a pull. */
export default function PagedList({ query, ...props }) {
  const [isPulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlashList
      keyExtractor={idOf}
      // A new first row should come into view, not wait above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() => loadMore(query)}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPage query={query} />}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.s },
  nextPage: { marginVertical: space.m },
});
