import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillKind } from '@domain/enums';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { WriteButton } from '@/components/shared/WriteButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardActions } from '@/components/ui/CardActions';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { Balance } from '@/services/api/balances';
import { AgingBar } from './AgingBar';
import { openStatement, openTransfer } from './counterpartyLinks';

interface BalanceCardProps {
  kind: BillKind;
  balance: Balance;
  statementMonth: string;
}

export function BalanceCard({ kind, balance, statementMonth }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { counterpartyId } = balance;
  return (
    <Card
      title={balance.name}
      accessory={balance.overdueCents > 0 && <StatusBadge status="overdue" />}
    >
      <InfoRow label={t('balances.unpaidBillCount', { count: balance.billCount })}>
        <MoneyText cents={balance.outstandingCents} variant="heading" />
      </InfoRow>
      <AgingBar aging={balance.aging} />
      <CardActions>
        <Button
          variant="link"
          icon="document-text-outline"
          label={t('statements.statement')}
          onPress={() => openStatement(statementMonth, kind, counterpartyId)}
        />
        <WriteButton
          variant="link"
          icon="cash-outline"
          label={t('balances.transfer.action')}
          onPress={() => openTransfer(kind, counterpartyId)}
        />
      </CardActions>
    </Card>
  );
}
