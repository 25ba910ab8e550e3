import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconMarker, type IconMarkerProps } from './IconMarker';

interface TimelineEntryProps extends IconMarkerProps {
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
      <IconMarker icon={icon} tone={tone} />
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
  content: { flex: 1, gap: 2 },
});
