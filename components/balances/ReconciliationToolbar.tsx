import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillKind } from '@domain/enums';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import { spacing } from '@/constants/theme';
import { StatementButton } from './StatementButton';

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
        <StatementButton kind={kind} month={statementMonth} />
        <ToolbarButton
          icon="lock-closed-outline"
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
  },
  links: { flexDirection: 'row', gap: spacing.cardGap },
});
