import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillStatus, ClientStatus, ContractStatus } from '@domain/enums';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';

type Status = ClientStatus | ContractStatus | BillStatus;

const STATUS_TONES: Record<Status, Tone> = {
  prospect: 'blue',
  open: 'blue',
  signed: 'green',
  active: 'green',
  settled: 'green',
  draft: 'amber',
  partial: 'amber',
  overdue: 'red',
  terminated: 'red',
  ended: 'gray',
  voided: 'gray',
  written_off: 'gray',
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
