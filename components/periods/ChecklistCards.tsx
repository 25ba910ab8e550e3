import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStatement } from '@/components/balances/counterpartyLinks';
import { GenerateBillsModal } from '@/components/bills/GenerateBillsModal';
import { ExpandableRows } from '@/components/shared/ExpandableRows';
import { WriteButton } from '@/components/shared/WriteButton';
import { ReviewBadge } from '@/components/statements/ReviewBadge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { ListRow } from '@/components/ui/ListRow';
import type { CloseChecklist } from '@/services/api/periods';
import { formatMonth } from '@/utils/format';

export function ChecklistCards({
  checklist: { unbilledMonths, unconfirmedStatements },
}: {
  checklist: CloseChecklist;
}): ReactNode {
  const { t } = useTranslation();
  const [generationMonth, setGenerationMonth] = useState<string>();
  return (
    <>
      <Card title={t('periods.unbilledCycles')}>
        {unbilledMonths.length === 0 && (
          <IconLine icon="checkmark-circle" text={t('periods.allBilled')} />
        )}
        {unbilledMonths.map(({ month, cycleCount }) => (
          <ListRow
            key={month}
            title={formatMonth(month)}
            subtitle={t('periods.cycleCount', { count: cycleCount })}
            accessory={
              <WriteButton
                variant="link"
                label={t('bills.generate')}
                onPress={() => setGenerationMonth(month)}
              />
            }
          />
        ))}
      </Card>
      <Card title={t('periods.unconfirmedStatements')}>
        {unconfirmedStatements.length === 0 && (
          <IconLine icon="checkmark-circle" text={t('periods.allConfirmed')} />
        )}
        <ExpandableRows
          items={unconfirmedStatements}
          renderItem={({ partnerId, partnerName, month, reviewStatus }) => (
            <ListRow
              key={`${partnerId} ${month}`}
              title={partnerName}
              subtitle={formatMonth(month)}
              accessory={<ReviewBadge status={reviewStatus} />}
              onPress={() => openStatement(month, 'partner_share', partnerId)}
            />
          )}
        />
      </Card>
      {generationMonth && (
        <GenerateBillsModal month={generationMonth} onClose={() => setGenerationMonth(undefined)} />
      )}
    </>
  );
}
