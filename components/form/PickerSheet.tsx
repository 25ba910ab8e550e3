import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordList } from '@/components/shared/RecordList';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { SearchBar } from '@/components/ui/SearchBar';
import type { Page, PagedQuery } from '@/hooks/useQueries';
import type { PickedRecord } from '@/utils/formFields';

export interface PickerProps<Item> {
  title: string;
  selectedId?: string;
  /** Adds a "None" row. */
  isOptional?: boolean;
  onSelect: (record: PickedRecord | null, item: Item | null) => void;
  onClose: () => void;
}

interface PickerSheetProps<Item> extends PickerProps<Item> {
  query: PagedQuery<Page>;
  items: Item[] | undefined;
  search: string | undefined;
  onSearch: (search: string | undefined) => void;
  describeItem: (item: Item) => { title: string; subtitle?: string };
  emptyMessage: string;
}

/** A searchable list of records in a bottom sheet. */
export function PickerSheet<Item extends { id: string }>({
  title,
  selectedId,
  isOptional,
  onSelect,
  onClose,
  query,
  items,
  search,
  onSearch,
  describeItem,
  emptyMessage,
}: PickerSheetProps<Item>): ReactNode {
  const { t } = useTranslation();

  function renderItem(item: Item): ReactElement {
    const labels = describeItem(item);
    return (
      <ListRow
        {...labels}
        isSelected={item.id === selectedId}
        onPress={() => onSelect({ id: item.id, label: labels.title }, item)}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose} isTall>
      <SearchBar placeholder={t('common.search')} onSearch={onSearch} />
      <RecordList
        query={query}
        items={items}
        renderItem={renderItem}
        header={
          isOptional ? (
            <ListRow
              title={t('common.none')}
              isSelected={!selectedId}
              onPress={() => onSelect(null, null)}
            />
          ) : undefined
        }
        emptyState={{
          icon: 'file-tray-outline',
          title: t('common.nothingToChoose'),
          message: emptyMessage,
        }}
        isFiltered={search !== undefined}
        isContinuous
        contentStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
});
