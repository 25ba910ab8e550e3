import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Gives the sheet a fixed height, which a virtualized list inside it needs. */
  isTall?: boolean;
  children: ReactNode;
}

export function BottomSheet({ title, onClose, isTall, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View
        style={[
          styles.sheet,
          isTall && styles.tallSheet,
          { paddingBottom: insets.bottom + spacing.gutter },
        ]}
      >
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: spacing.cardGap,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  tallSheet: { height: '85%' },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
