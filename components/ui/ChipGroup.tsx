import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as pills that wrap. */
export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>): ReactNode {
  const accentColor = useAccentColor();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.chip,
                isSelected && { backgroundColor: accentColor, borderColor: accentColor },
              ]}
            >
              <AppText
                variant={isSelected ? 'label' : 'secondary'}
                color={isSelected ? colors.textOnAccent : colors.text}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
