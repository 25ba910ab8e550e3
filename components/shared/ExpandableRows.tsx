import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

interface ExpandableRowsProps<Item> {
  items: Item[];
  /** Returns an element with a `key`. */
  renderItem: (item: Item) => ReactElement;
  /** The query of `items`, if they are loaded a page at a time. */
  query?: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

/** Renders `items` a few at a time. */
export function ExpandableRows<Item>({
  items,
  renderItem,
  query,
}: ExpandableRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function showMoreRows(): void {
    const nextRowCount = rowCount + ROW_COUNT_STEP;
    setRowCount(nextRowCount);
    if (query?.hasNextPage && nextRowCount > items.length) void query.fetchNextPage();
  }

  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {(items.length > rowCount || query?.hasNextPage) && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={showMoreRows}
          isLoading={query?.isFetchingNextPage}
        />
      )}
    </>
  );
}
