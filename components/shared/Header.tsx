import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAccentColor } from '@/context/AccentColorContext';
import { navigateBack } from '@/utils/navigation';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A top-level screen has a large title and no back button. */
  isTopLevel?: boolean;
  /** `false` and `undefined` entries are skipped, so that an action can be conditional. */
  actions?: (HeaderAction | false | undefined)[];
}

export function Header({ title, subtitle, isTopLevel, actions = [] }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: useAccentColor(), paddingTop: insets.top + spacing.cardGap },
      ]}
    >
      {!isTopLevel && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={colors.textOnAccent}
          onPress={navigateBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant={isTopLevel ? 'largeTitle' : 'title'}
          role="heading"
          color={colors.textOnAccent}
          numberOfLines={isTopLevel ? 1 : 2}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={colors.textOnAccent} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions.map(
        (action) =>
          action && (
            <IconButton
              key={action.label}
              {...action}
              color={colors.textOnAccent}
              style={styles.action}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.cardGap,
  },
  backButton: { marginLeft: -spacing.cardGap },
  titles: { flex: 1, gap: 2, minHeight: sizes.menuRow, justifyContent: 'center' },
  action: { borderRadius: radii.pill, backgroundColor: colors.headerButton },
});
