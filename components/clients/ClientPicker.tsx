import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type PickerProps } from '@/components/form/PickerSheet';
import { useClientList } from '@/hooks/useClients';
import type { VisibleClient } from '@/services/api/clients';

export function ClientPicker(props: PickerProps<VisibleClient>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useClientList({ search });
  return (
    <PickerSheet
      {...props}
      query={query}
      items={query.data?.items}
      search={search}
      onSearch={setSearch}
      describeItem={({ name, status }) => ({
        title: name,
        subtitle: status && t(`common.status.${status}`),
      })}
      emptyMessage={t('clients.emptyMessage')}
    />
  );
}
