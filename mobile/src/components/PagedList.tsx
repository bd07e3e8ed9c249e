import type { Page } from '@sekka/contract';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedResult } from '../api/queries';
import { useCommonText } from '../i18n/text/common';
import { KeepsLayout } from '../platform/KeepsLayout';
import { colors, space } from '../theme';
import { Staleness, Unloaded } from './QueryView';
import { Stack } from './Stack';

interface PagedListProps<Item> {
  query: PagedResult<Page<Item>>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown only when the server said that there is nothing. */
  empty: ReactNode;
  header?: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualised list with its loading, empty, failed and offline states. Brings its own gutters. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, renderItem, empty, header, footer, skeleton } = props;
  const t = useCommonText();
  const [pulled, setPulled] = useState(false);
  // What an earlier query left on show is no answer to this one.
  const data = query.isPlaceholderData ? undefined : query.data;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = (): void => {
    if (data && query.hasNextPage && !query.isFetchingNextPage && !query.isError)
      void query.fetchNextPage();
  };
  const pull = (): void => {
    setPulled(true);
    void query.refetch().then(() => setPulled(false));
  };
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      onRefresh={pull}
      refreshing={pulled && !query.isPaused}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Stack style={styles.item}>
          {data && !query.isFetchNextPageError && <Staleness query={query} />}
          {header}
          <KeepsLayout />
        </Stack>
      }
      ListFooterComponent={
        <Stack style={styles.item}>
          {!data && <Unloaded query={query} skeleton={skeleton} />}
          {data && items.length === 0 && empty}
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
          )}
          {query.isFetchNextPageError && <Staleness query={query} />}
          {data && !query.hasNextPage && footer}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
