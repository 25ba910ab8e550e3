import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { MoneyText } from '@/components/ui/MoneyText';
import type { PagedStatement } from '@/hooks/useStatements';
import { listStatementFigures } from './statementText';

interface StatementFiguresCardProps {
  statement: PagedStatement;
  children: ReactNode;
}

export function StatementFiguresCard({
  statement,
  children,
}: StatementFiguresCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={statement.counterpartyName}>
      {listStatementFigures(statement).map(({ label, cents }) => (
        <InfoRow key={label} label={label}>
          <MoneyText cents={cents} />
        </InfoRow>
      ))}
      <Divider />
      <InfoRow label={t('statements.closingBalance')}>
        <MoneyText cents={statement.closingBalanceCents} variant="title" />
      </InfoRow>
      {children}
    </Card>
  );
}
