import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText variant="badge" color={tones[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.tiny, borderRadius: radii.pill },
});
