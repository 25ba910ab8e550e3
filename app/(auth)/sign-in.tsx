import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm } from '@/components/account/EmailForm';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sectionColors, spacing } from '@/constants/theme';
import { setLanguage } from '@/state/preferences';
import { useSession } from '@/state/session';

const LOGO_SIZE = 64;

export default function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const endReason = useSession((session) => session.endReason);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const otherLanguage = i18n.language === 'zh' ? 'en' : 'zh';

  function showCodeForm(sentTo: string): void {
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.card}>
          <View style={styles.logo}>
            <Icon name="book" size={32} color={colors.textOnAccent} />
          </View>
          <AppText variant="largeTitle" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          {endReason === 'expired' && <Notice tone="amber" message={t('errors.unauthenticated')} />}
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
          )}
        </View>
        <Touchable onPress={() => setLanguage(otherLanguage)} style={styles.languageButton}>
          <Icon name="language" color={colors.textOnAccent} />
          <AppText variant="label" color={colors.textOnAccent}>
            {t(`account.languages.${otherLanguage}`)}
          </AppText>
        </Touchable>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: sectionColors.clients },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  card: {
    gap: spacing.gutter,
    padding: spacing.sectionGap,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: sectionColors.clients,
  },
  name: { textAlign: 'center' },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.small,
  },
});
