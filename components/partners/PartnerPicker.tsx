import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type PickerProps } from '@/components/form/PickerSheet';
import { usePartnerList } from '@/hooks/usePartners';
import type { Partner } from '@/services/api/partners';

export function PartnerPicker(props: PickerProps<Partner>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = usePartnerList({ search });
  return (
    <PickerSheet
      {...props}
      query={query}
      items={query.data?.items}
      search={search}
      onSearch={setSearch}
      describeItem={({ name, defaultSharePct }) => ({
        title: name,
        subtitle: t('partners.defaultShareValue', { defaultSharePct }),
      })}
      emptyMessage={t('partners.pickerEmpty')}
    />
  );
}
