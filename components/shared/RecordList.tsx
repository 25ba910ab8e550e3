import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Page, PagedQuery } from '@/hooks/useQueries';
import { QueryPlaceholder } from './QueryPlaceholder';

interface RecordListProps<Item> {
  query: PagedQuery<Page>;
  /** The rows to show: the query's items, or rows derived from them. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  /** With a search or filter applied, an empty list shows "No matches" instead of `emptyState`. */
  isFiltered?: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Draws the rows without gaps between them. */
  isContinuous?: boolean;
  getItemType?: (item: Item) => string;
  contentStyle?: ViewStyle;
}

function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A virtualized list with pull to refresh, which loads the query's next page on scroll. */
export function RecordList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  isFiltered,
  header,
  isContinuous,
  getItemType,
  contentStyle,
}: RecordListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = query;
  const noMatchState: EmptyStateProps = {
    icon: 'search-outline',
    title: t('common.noMatchTitle'),
    message: t('common.noMatchMessage'),
  };

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      getItemType={getItemType}
      onEndReached={() => hasNextPage && fetchNextPage()}
      onEndReachedThreshold={1}
      // New records are inserted at the top, where they must become visible.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: insets.bottom + spacing.gutter,
        ...contentStyle,
      }}
      ItemSeparatorComponent={isContinuous ? undefined : CardGap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        data ? (
          <EmptyState {...(isFiltered ? noMatchState : emptyState)} />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      ListFooterComponent={
        hasNextPage ? (
          <QueryPlaceholder query={{ error, isFetching, refetch: fetchNextPage }} isCompact />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.small, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.small, paddingTop: spacing.tiny, paddingBottom: spacing.small },
  footer: { paddingTop: spacing.cardGap },
  gap: { height: spacing.cardGap },
});
