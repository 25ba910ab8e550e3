import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmationButtons } from '@/components/ui/ConfirmationButtons';
import { Dialog } from '@/components/ui/Dialog';
import { useQueueEntries } from '@/context/StageQueueContext';
import { signOut } from '@/hooks/useAccount';

/** Asks first if the stage queue has entries. They stay on the phone for their author. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const entryCount = useQueueEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={entryCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <Dialog
          title={t('stores.queue.signOutTitle')}
          onClose={() => setIsConfirming(false)}
          footer={
            <ConfirmationButtons onCancel={() => setIsConfirming(false)}>
              <Button variant="danger" label={t('account.signOut')} onPress={signOut} />
            </ConfirmationButtons>
          }
        >
          <AppText>
            {entryCount > 0
              ? t('stores.queue.signOutMessage', { count: entryCount })
              : t('stores.queue.empty')}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
