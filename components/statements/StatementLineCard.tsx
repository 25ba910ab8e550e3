import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillKind } from '@domain/enums';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import { colors } from '@/constants/theme';
import type { StatementLine } from '@/services/api/statements';
import { formatShortDate, joinDetails } from '@/utils/format';
import { getLineLabel } from './statementText';

interface StatementLineCardProps {
  kind: BillKind;
  line: StatementLine;
}

export function StatementLineCard({ kind, line }: StatementLineCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/bills/${line.billId}`)}>
      <InfoRow label={joinDetails(getLineLabel(kind, line), formatShortDate(line.date))}>
        <MoneyText
          cents={line.amountCents}
          color={line.type === 'payment' ? colors.success : undefined}
        />
      </InfoRow>
      <AppText variant="secondary" color={colors.text}>
        {joinDetails(
          line.contractNumber,
          line.storeName,
          t('statements.billOfMonth', { month: line.periodMonth }),
          line.reference,
        )}
      </AppText>
    </Card>
  );
}
