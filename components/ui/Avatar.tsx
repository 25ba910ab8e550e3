import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 48 }: AvatarProps): ReactNode {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: useAccentColor() }]}
    >
      <AppText variant="title" color={colors.textOnAccent} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
