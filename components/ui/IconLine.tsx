import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLineProps {
  icon: IconName;
  /** Without text, nothing is drawn. */
  text: string | null | undefined;
}

/** A line of secondary text with a leading icon, for record cards. */
export function IconLine({ icon, text }: IconLineProps): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
