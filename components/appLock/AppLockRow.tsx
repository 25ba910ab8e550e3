import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useAdapters } from '@/context/AdaptersContext';
import { setAppLockEnabled, usePreferences } from '@/state/preferences';
import { showErrorToast } from '@/utils/toast';

/** The app lock's switch. Changing it in either direction requires authentication. */
export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceLock } = useAdapters();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const [pendingValue, setPendingValue] = useState<boolean>();

  async function changeSetting(value: boolean): Promise<void> {
    setPendingValue(value);
    const result = await deviceLock.authenticate(t('appLock.changePrompt'));
    if (result === 'authenticated') setAppLockEnabled(value);
    if (result === 'noPasscode') {
      setAppLockEnabled(false);
      showErrorToast(t('appLock.passcodeRequired'));
    }
    setPendingValue(undefined);
  }

  return (
    <ListRow
      title={t('appLock.title')}
      subtitle={t('appLock.hint')}
      accessory={
        <Switch
          aria-label={t('appLock.title')}
          value={pendingValue ?? isEnabled}
          disabled={pendingValue !== undefined}
          onValueChange={changeSetting}
        />
      }
    />
  );
}
