import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface InfoRowProps {
  label: string;
  /** Plain text, or an element such as `MoneyText`. */
  children: ReactNode;
  /** Makes the value a link. */
  onPress?: () => void;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function InfoRow({ label, children, onPress }: InfoRowProps): ReactNode {
  const accentColor = useAccentColor();
  const row = (
    <View style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <AppText color={onPress && accentColor}>{children}</AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
  return onPress ? (
    <Touchable role="link" onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
