import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPickerSheet } from '@/components/shared/MonthPickerSheet';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { RecordList } from '@/components/shared/RecordList';
import { Screen } from '@/components/shared/Screen';
import { ReviewCard } from '@/components/statements/ReviewCard';
import { ReviewFooter } from '@/components/statements/ReviewFooter';
import { SharePdfButton } from '@/components/statements/SharePdfButton';
import { StatementFiguresCard } from '@/components/statements/StatementFiguresCard';
import { StatementLineCard } from '@/components/statements/StatementLineCard';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useDialog } from '@/hooks/useDialog';
import { useStatement } from '@/hooks/useStatements';
import { exportStatement, type StatementQuery } from '@/services/api/statements';
import { formatMonth } from '@/utils/format';

export default function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const { kind, clientId, partnerId, month } = useLocalSearchParams<StatementQuery>();
  const statementQuery = { kind, clientId, partnerId, month };
  const query = useStatement(statementQuery);
  const canReview = useHasPermission('statement.review');
  const { dialogName, openDialog, closeDialog } = useDialog<'month'>();
  const statement = query.data;
  const fileTitle = `${t('statements.statement')} ${month} ${statement?.counterpartyName}`;
  const exportAction = useCsvExport(fileTitle, () => exportStatement(statementQuery));
  if (!statement) {
    return <PlaceholderScreen section="bills" title={t('statements.statement')} query={query} />;
  }

  return (
    <Screen
      section="bills"
      title={t('statements.statement')}
      subtitle={formatMonth(month)}
      actions={[
        { icon: 'calendar', label: t('common.chooseMonth'), onPress: () => openDialog('month') },
        exportAction,
      ]}
    >
      <RecordList
        query={query}
        // A bill and its write-off are two lines with one ID.
        items={statement.items.map((line) => ({ ...line, id: `${line.type} ${line.id}` }))}
        renderItem={(line) => <StatementLineCard kind={kind} line={line} />}
        header={
          <>
            <StatementFiguresCard statement={statement}>
              <SharePdfButton query={statementQuery} fileTitle={fileTitle} />
            </StatementFiguresCard>
            {kind === 'partner_share' && <ReviewCard review={statement.review} />}
          </>
        }
        emptyState={{
          icon: 'document-text-outline',
          title: t('statements.emptyTitle'),
          action: { label: t('statements.chooseOtherMonth'), onPress: () => openDialog('month') },
        }}
      />
      {canReview && <ReviewFooter statement={statement} />}
      {dialogName === 'month' && (
        <MonthPickerSheet
          value={month}
          onSelect={(selectedMonth) => router.setParams({ month: selectedMonth })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
