import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { ContractDetail } from '@/services/api/contracts';
import { ContractBillRow } from './ContractBillRow';
import { ExpandableRows } from '@/components/shared/ExpandableRows';

/** The bills of dropped cycles that an early end could not void. */
export function KeptBillsCard({ bills }: { bills: ContractDetail['keptBills'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('contracts.keptBills')}>
      <Notice tone="amber" message={t('contracts.keptBillsHint')} />
      <ExpandableRows
        items={bills}
        renderItem={(bill) => <ContractBillRow key={bill.id} bill={bill} />}
      />
    </Card>
  );
}
