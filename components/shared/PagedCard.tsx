import { Fragment, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { PagedQuery } from '@/hooks/useQueries';
import { ExpandableRows } from './ExpandableRows';
import { QueryPlaceholder } from './QueryPlaceholder';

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
  const items = query.data?.items ?? [];
  return (
    <Card title={title} accessory={accessory}>
      {header}
      {!query.data && <QueryPlaceholder query={query} isCompact />}
      {query.data && items.length === 0 && emptyMessage !== undefined && (
        <AppText variant="secondary">{emptyMessage}</AppText>
      )}
      <ExpandableRows
        items={items}
        query={query}
        renderItem={(item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
      />
    </Card>
  );
}
