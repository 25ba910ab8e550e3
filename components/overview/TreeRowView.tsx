import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { StageBadge } from '@/components/stores/StageBadge';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { colors, radii, sectionColors, spacing } from '@/constants/theme';
import type { BranchRequest } from '@/hooks/useOverview';
import { joinDetails } from '@/utils/format';
import { TreeNode } from './TreeNode';
import type { TreeRow } from './treeRows';

const STORE_INDENT = 8;
const STORE_CONTRACT_INDENT = 28;

interface TreeRowViewProps {
  row: TreeRow;
  isLoading: boolean;
  onSetExpanded: (id: string, isExpanded: boolean) => void;
  onShowMore: (request: BranchRequest) => void;
}

function TreeRowContent({
  row,
  isLoading,
  onSetExpanded,
  onShowMore,
}: TreeRowViewProps): ReactNode {
  const { t } = useTranslation();

  if (row.type === 'more') {
    return (
      <Button
        variant="link"
        label={t(`overview.showMore.${row.request.type}`)}
        isLoading={isLoading}
        onPress={() => onShowMore(row.request)}
      />
    );
  }
  if (row.type === 'contract') {
    const { number, cycle, clientFeeCents, status } = row.contract;
    return (
      <TreeNode
        title={number}
        subtitle={t(`contracts.feePerCycle.${cycle}`, { clientFeeCents })}
        badge={<StatusBadge status={status} />}
        icon={{ name: 'document-text', color: sectionColors.contracts }}
        indent={row.isUnderStore ? STORE_CONTRACT_INDENT : STORE_INDENT}
        href={`/contracts/${row.id}`}
      />
    );
  }

  const expansion = {
    isExpanded: row.isExpanded,
    onToggle: () => onSetExpanded(row.id, !row.isExpanded),
  };
  if (row.type === 'store') {
    const { name, stage, contracts } = row.store;
    return (
      <TreeNode
        title={name}
        subtitle={t('stores.stageProgress', { stage })}
        badge={<StageBadge stage={stage} />}
        icon={{ name: 'storefront', color: sectionColors.stores }}
        indent={STORE_INDENT}
        expansion={contracts.length > 0 ? expansion : undefined}
        href={`/stores/${row.id}`}
      />
    );
  }
  const { name, status, storeCount, contractCount } = row.client;
  return (
    <TreeNode
      title={name}
      subtitle={joinDetails(
        t('overview.storeCount', { count: storeCount }),
        t('overview.contractCount', { count: contractCount }),
      )}
      badge={<StatusBadge status={status} />}
      expansion={storeCount + contractCount > 0 ? expansion : undefined}
      href={`/clients/${row.id}`}
    />
  );
}

/** Draws a row as a slice of its client's card. */
export function TreeRowView(props: TreeRowViewProps): ReactNode {
  const { type, isLast } = props.row;
  return (
    <View
      style={[styles.slice, type === 'client' && styles.firstSlice, isLast && styles.lastSlice]}
    >
      {type === 'store' && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <Animated.View entering={type === 'client' ? undefined : FadeIn.duration(200)}>
        <TreeRowContent {...props} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSlice: {
    paddingTop: spacing.small,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    paddingBottom: spacing.small,
    marginBottom: spacing.cardGap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.tiny },
});
