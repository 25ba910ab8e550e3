import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardShadow, colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Shown at the end of the title row: a badge or a link button. */
  accessory?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, accessory, onPress, style, children }: CardProps): ReactNode {
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="heading" role={onPress ? undefined : 'heading'} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
});
