import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MARKER_SIZE = 36;

interface TimelineEntryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** The actor and the time. */
  subtitle: string;
  children?: ReactNode;
}

export function TimelineEntry({
  icon,
  tone,
  title,
  subtitle,
  children,
}: TimelineEntryProps): ReactNode {
  return (
    <View style={styles.entry}>
      <View style={[styles.marker, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={18} color={tones[tone].text} />
      </View>
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.cardGap, paddingVertical: spacing.tiny },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  content: { flex: 1, gap: 2 },
});
