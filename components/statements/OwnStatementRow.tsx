import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStatement } from '@/components/balances/counterpartyLinks';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStatement } from '@/hooks/useStatements';
import { formatMonth } from '@/utils/format';
import { ReviewBadge } from './ReviewBadge';

/** Links a partner to its statement for `month`, and shows whether it still needs confirming. */
export function OwnStatementRow({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const statement = useStatement({ kind: 'partner_share', month }).data;
  return (
    <RowGroup>
      <ListRow
        title={t('statements.statement')}
        subtitle={formatMonth(month)}
        accessory={statement && <ReviewBadge status={statement.review?.status} />}
        onPress={() => openStatement(month, 'partner_share')}
      />
    </RowGroup>
  );
}
