import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/constants/theme';
import type { ContractDetail } from '@/services/api/contracts';
import type { Schemas } from '@/services/api/types';
import { formatMonth } from '@/utils/format';
import { ExpandableRows } from '@/components/shared/ExpandableRows';

const STATUS_TONES: Record<Schemas['ScheduleEntry']['status'], Tone> = {
  planned: 'blue',
  unbilled: 'amber',
  billed: 'green',
  voided: 'gray',
};

export function ScheduleCard({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { schedule, firstBillingMonth } = contract;
  const hasVoidedCycle =
    contract.status !== 'voided' && schedule.some(({ status }) => status === 'voided');
  return (
    <Card title={t('contracts.schedule')}>
      {firstBillingMonth !== null && (
        <AppText variant="caption">
          {t('contracts.firstBillingMonthHint', { month: firstBillingMonth })}
        </AppText>
      )}
      {hasVoidedCycle && <Notice tone="amber" message={t('contracts.voidedCycleHint')} />}
      <ExpandableRows
        items={schedule}
        renderItem={({ periodMonth, dueDate, status }) => (
          <ListRow
            key={periodMonth}
            title={formatMonth(periodMonth)}
            subtitle={t('contracts.cycleDueOn', { dueDate })}
            accessory={
              <Badge label={t(`contracts.scheduleStatus.${status}`)} tone={STATUS_TONES[status]} />
            }
          />
        )}
      />
    </Card>
  );
}
