import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

interface ExpandableRowsProps<Item> {
  items: Item[];
  /** Returns an element with a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** Renders already loaded `items` a few at a time. */
export function ExpandableRows<Item>({ items, renderItem }: ExpandableRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
