import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type PickerProps } from '@/components/form/PickerSheet';
import { useContractList } from '@/hooks/useContracts';
import type { Contract } from '@/services/api/contracts';
import type { QueryOf } from '@/services/api/types';
import { joinDetails } from '@/utils/format';

interface ContractPickerProps extends PickerProps<Contract> {
  filter?: QueryOf<'listContracts'>;
}

export function ContractPicker({ filter, ...props }: ContractPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useContractList({ ...filter, search });
  return (
    <PickerSheet
      {...props}
      query={query}
      items={query.data?.items}
      search={search}
      onSearch={setSearch}
      describeItem={({ number, clientName, startDate, endDate }) => ({
        title: number,
        subtitle: joinDetails(clientName, t('contracts.termRange', { startDate, endDate })),
      })}
      emptyMessage={t('contracts.emptyTitle')}
    />
  );
}
