import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { InfoRow } from './InfoRow';
import { Touchable } from './Touchable';

interface DetailRowProps extends ComponentProps<typeof InfoRow> {
  /** Makes a text value a link. */
  onPress?: () => void;
}

/** An `InfoRow` as high as a touch target, so that a card's links and other rows are evenly spaced. */
export function DetailRow({ label, onPress, children }: DetailRowProps): ReactNode {
  const accentColor = useAccentColor();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <InfoRow label={label}>{children}</InfoRow>
      </View>
    );
  }
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      <InfoRow label={label}>
        <AppText color={accentColor}>{children}</AppText>
      </InfoRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    // The row takes over its half of the card's gap on each side.
    marginVertical: -spacing.tiny,
    paddingVertical: spacing.tiny,
  },
});
