import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { PagedQuery } from '@/hooks/useQueries';
import { QueryPlaceholder } from './QueryPlaceholder';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

interface PagedCardProps<Item> {
  title: string;
  query: PagedQuery<{ items: Item[]; nextCursor: string | null }>;
  renderItem: (item: Item) => ReactNode;
  emptyMessage: string | undefined;
  accessory?: ReactNode;
  /** Shown between the title and the rows. */
  header?: ReactNode;
}

/** A card on a detail screen that lists related records, a few at a time. */
export function PagedCard<Item extends { id: string }>({
  title,
  query,
  renderItem,
  emptyMessage,
  accessory,
  header,
}: PagedCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const items = query.data?.items ?? [];

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (query.hasNextPage && rowCount + ROW_COUNT_STEP > items.length) void query.fetchNextPage();
  }

  return (
    <Card title={title} accessory={accessory}>
      {header}
      {!query.data && <QueryPlaceholder query={query} isCompact />}
      {query.data && items.length === 0 && emptyMessage !== undefined && (
        <AppText variant="secondary">{emptyMessage}</AppText>
      )}
      {items.slice(0, rowCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {(items.length > rowCount || query.hasNextPage) && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={showMoreRows}
          isLoading={query.isFetchingNextPage}
        />
      )}
    </Card>
  );
}
