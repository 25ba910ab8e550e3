import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import type { Option } from './ChipGroup';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlinedTabs<Value>({
  options,
  value,
  onChange,
}: UnderlinedTabsProps<Value>): ReactNode {
  const accentColor = useAccentColor();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <View role="tablist" style={styles.tabList}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              hasLargeText && styles.equalWidthTab,
              isSelected && { borderBottomColor: accentColor },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? accentColor : colors.textSecondary}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    padding: spacing.small,
    borderBottomWidth: 3,
    borderBottomColor: colors.surface,
  },
  // Otherwise a long label narrows its neighbors until their words break.
  equalWidthTab: { flexBasis: 0, paddingHorizontal: 0 },
  label: { textAlign: 'center' },
});
