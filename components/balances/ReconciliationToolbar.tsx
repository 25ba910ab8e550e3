import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillKind } from '@domain/enums';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { spacing } from '@/constants/theme';
import { CounterpartyButton } from './CounterpartyButton';
import { openStatement } from './counterpartyLinks';

interface ReconciliationToolbarProps {
  kind: BillKind;
  statementMonth: string;
  isGrouped: boolean;
  onGroupedChange: (isGrouped: boolean) => void;
}

/** Switches between bills and balances, and links to the month-end screens. */
export function ReconciliationToolbar({
  kind,
  statementMonth,
  isGrouped,
  onGroupedChange,
}: ReconciliationToolbarProps): ReactNode {
  const { t } = useTranslation();
  const views = [
    { value: false, label: t('common.tabs.bills') },
    { value: true, label: t('balances.view') },
  ];
  return (
    <View style={styles.toolbar}>
      <ChipGroup options={views} value={isGrouped} onChange={onGroupedChange} />
      <View style={styles.links}>
        <CounterpartyButton
          variant="link"
          kind={kind}
          label={t('statements.statement')}
          onPick={(counterpartyId) => openStatement(statementMonth, kind, counterpartyId)}
        />
        <Button
          variant="link"
          label={t('periods.title')}
          onPress={() => router.push('/month-close')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  links: { flexDirection: 'row', gap: spacing.gutter },
});
