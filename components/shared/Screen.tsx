import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sectionColors, type Section } from '@/constants/theme';
import { AccentColorContext } from '@/context/AccentColorContext';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps extends HeaderProps {
  section: Section;
  children: ReactNode;
}

/** The frame of every signed-in screen: the section's header and the offline banner. */
export function Screen({ section, children, ...headerProps }: ScreenProps): ReactNode {
  return (
    <AccentColorContext value={sectionColors[section]}>
      <View style={styles.screen}>
        <Header {...headerProps} />
        <OfflineBanner />
        {children}
      </View>
    </AccentColorContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
