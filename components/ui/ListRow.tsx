import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown at the end of the row: a badge, an amount or a switch. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
}

/** A row of a menu, a picker, or a list inside a card. */
export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  onPress,
  isSelected,
}: ListRowProps): ReactNode {
  const accentColor = useAccentColor();
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={accentColor} />}
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText>{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {accessory}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isSelected && <Icon name="checkmark" color={accentColor} />}
      {!isOption && <Icon name="chevron-forward" color={colors.iconMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    minHeight: sizes.menuRow,
    paddingVertical: spacing.small,
  },
  // The accessory moves below the labels when it would leave them less than their `flexBasis`.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.cardGap,
    rowGap: spacing.tiny,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 },
});
