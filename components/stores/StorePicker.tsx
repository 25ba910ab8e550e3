import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type PickerProps } from '@/components/form/PickerSheet';
import { useStoreList } from '@/hooks/useStores';
import type { Store } from '@/services/api/stores';
import { joinDetails } from '@/utils/format';

interface StorePickerProps extends PickerProps<Store> {
  clientId: string | undefined;
}

export function StorePicker({ clientId, ...props }: StorePickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useStoreList({ search, clientId });
  return (
    <PickerSheet
      {...props}
      query={query}
      items={query.data?.items}
      search={search}
      onSearch={setSearch}
      describeItem={({ name, clientName, address }) => ({
        title: name,
        subtitle: joinDetails(clientName, address),
      })}
      emptyMessage={t('stores.emptyTitle')}
    />
  );
}
