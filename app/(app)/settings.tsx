import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { LANGUAGES } from '@domain/enums';
import { SignOutButton } from '@/components/account/SignOutButton';
import { AppLockRow } from '@/components/appLock/AppLockRow';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useIsOnline } from '@/state/connectivity';
import { setLanguage } from '@/state/preferences';
import { describeError } from '@/utils/errorMessages';
import { showErrorToast } from '@/utils/toast';

export default function SettingsScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { mutate: saveProfile, isPending, variables } = useUpdateProfile();

  return (
    <Screen section="settings" title={t('account.settings')} subtitle={user.email}>
      <ScreenContent>
        <RowGroup title={t('account.language')}>
          {LANGUAGES.map((language) => (
            <ListRow
              key={language}
              title={t(`account.languages.${language}`)}
              isSelected={language === i18n.language}
              onPress={() => setLanguage(language)}
            />
          ))}
        </RowGroup>
        <RowGroup title={t('common.tabs.notifications')}>
          <ListRow
            title={t('account.alerts')}
            subtitle={t('account.alertsHint')}
            accessory={
              <Switch
                aria-label={t('account.alerts')}
                value={isPending ? variables.notificationsEnabled : user.notificationsEnabled}
                disabled={!isOnline || isPending}
                onValueChange={(notificationsEnabled) =>
                  saveProfile(
                    { notificationsEnabled },
                    { onError: (error) => showErrorToast(describeError(error)) },
                  )
                }
              />
            }
          />
        </RowGroup>
        <RowGroup title={t('appLock.section')}>
          <AppLockRow />
        </RowGroup>
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
}
