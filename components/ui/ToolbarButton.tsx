import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccentColor } from '@/context/AccentColorContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A narrow button: an icon above its label. */
export function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactNode {
  const accentColor = useAccentColor();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={accentColor} />
      <AppText variant="iconLabel" color={accentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
