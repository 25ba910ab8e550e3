import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WriteButton } from '@/components/shared/WriteButton';
import { Button } from '@/components/ui/Button';
import { ConfirmationButtons } from '@/components/ui/ConfirmationButtons';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useStageQueue } from '@/context/StageQueueContext';
import type { QueueEntry } from '@/services/offline/StageQueueStorage';
import { describeError } from '@/utils/errorMessages';

/** Confirms inline and not in a dialog, because the entry may already be shown in a sheet. */
export function QueueEntryActions({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const queue = useStageQueue();
  const [actionToConfirm, setActionToConfirm] = useState<'comment' | 'discard'>();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setError(undefined);
    await action().catch(setError);
    setIsBusy(false);
    setActionToConfirm(undefined);
  }

  function runConfirmedAction(): Promise<void> {
    return actionToConfirm === 'comment'
      ? queue.postEntryAsComment(entry)
      : queue.removeEntry(entry);
  }

  if (actionToConfirm) {
    return (
      <View style={styles.confirmation}>
        <Notice tone="amber" message={t(`stores.queue.confirm.${actionToConfirm}`)} />
        <ConfirmationButtons onCancel={() => setActionToConfirm(undefined)} isBusy={isBusy}>
          <Button
            variant="danger"
            label={t('common.confirm')}
            isLoading={isBusy}
            onPress={() => runAction(runConfirmedAction)}
          />
        </ConfirmationButtons>
      </View>
    );
  }
  return (
    <>
      <View style={styles.actions}>
        {entry.refusal && (
          <>
            <WriteButton
              variant="link"
              label={t('common.retry')}
              isLoading={isBusy}
              onPress={() => runAction(() => queue.retryEntry(entry))}
            />
            <WriteButton
              variant="link"
              label={t('stores.queue.postAsComment')}
              disabled={isBusy}
              onPress={() => setActionToConfirm('comment')}
            />
          </>
        )}
        <Button
          variant="link"
          label={t('common.draft.discard')}
          disabled={isBusy}
          onPress={() => setActionToConfirm('discard')}
        />
      </View>
      {error !== undefined && <Notice tone="red" message={describeError(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter },
  confirmation: { gap: spacing.small, paddingVertical: spacing.tiny },
});
