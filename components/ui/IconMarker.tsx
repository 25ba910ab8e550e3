import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

const MARKER_SIZE = 36;

export interface IconMarkerProps {
  icon: IconName;
  tone: Tone;
}

/** An icon in a tinted circle, which shows the type of an event. */
export function IconMarker({ icon, tone }: IconMarkerProps): ReactNode {
  return (
    <View style={[styles.marker, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={18} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
