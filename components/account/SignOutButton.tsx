import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { signOut } from '@/hooks/useAccount';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label={t('account.signOut')}
      onPress={signOut}
    />
  );
}
