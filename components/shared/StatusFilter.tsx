import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillStatus, ClientStatus, ContractStatus } from '@domain/enums';
import { FilterChips } from '@/components/ui/FilterChips';

interface StatusFilterProps<Status> {
  statuses: readonly Status[];
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

export function StatusFilter<Status extends ClientStatus | ContractStatus | BillStatus>({
  statuses,
  value,
  onChange,
}: StatusFilterProps<Status>): ReactNode {
  const { t } = useTranslation();
  const labels = t('common.status', { returnObjects: true });
  return (
    <FilterChips
      options={statuses.map((status) => ({ value: status, label: labels[status] }))}
      value={value}
      onChange={onChange}
    />
  );
}
