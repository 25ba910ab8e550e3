import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

interface Expansion {
  isExpanded: boolean;
  onToggle: () => void;
}

interface TreeNodeProps {
  title: string;
  subtitle: string;
  badge: ReactNode;
  icon?: { name: IconName; color: string };
  indent?: number;
  /** Undefined on a row without children. */
  expansion?: Expansion;
  href: Href;
}

function ExpandButton({ title, isExpanded, onToggle }: Expansion & { title: string }): ReactNode {
  const { t } = useTranslation();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '90deg' : '0deg', { duration: 150 }) }],
  }));
  return (
    <Touchable
      aria-label={t(isExpanded ? 'overview.collapse' : 'overview.expand', { name: title })}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.expandButton}
    >
      <Animated.View style={rotationStyle}>
        <Icon name="chevron-forward" />
      </Animated.View>
    </Touchable>
  );
}

/** One row of the tree. Its chevron opens the branch, and the rest opens the record. */
export function TreeNode({
  title,
  subtitle,
  badge,
  icon,
  indent = 0,
  expansion,
  href,
}: TreeNodeProps): ReactNode {
  return (
    <View style={[styles.row, { paddingLeft: indent }]}>
      {expansion ? (
        <ExpandButton title={title} {...expansion} />
      ) : (
        <View style={styles.expandButton} />
      )}
      <Touchable onPress={() => router.push(href)} style={styles.record}>
        {icon && <Icon {...icon} size={18} />}
        <View style={styles.details}>
          <View style={styles.labels}>
            <AppText variant={icon ? 'bodyStrong' : 'heading'}>{title}</AppText>
            <AppText variant="caption">{subtitle}</AppText>
          </View>
          {badge}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.gutter },
  expandButton: { width: sizes.touchTarget, alignItems: 'center' },
  record: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  labels: { flexGrow: 1, flexBasis: 110, gap: 2 },
});
