import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { ChipGroup, type Option } from './ChipGroup';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  /** Undefined selects the leading "All" chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** One scrolling row of filter chips. It extends through its parent's gutter to the screen edges. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
