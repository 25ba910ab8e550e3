import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'blue', action }: NoticeProps): ReactNode {
  const { text: color, background } = tones[tone];
  const isWarning = tone === 'red' || tone === 'amber';
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={isWarning ? 'alert-circle' : 'information-circle'} color={color} />
      <AppText
        role={tone === 'red' ? 'alert' : undefined}
        variant="secondary"
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()}>
          <AppText variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.cardGap },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
