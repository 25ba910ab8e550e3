import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bindWriteValues } from '@/components/modals/bindWriteValues';
import { ConfirmModal } from '@/components/modals/ConfirmModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { WriteButton } from '@/components/shared/WriteButton';
import { useDialog } from '@/hooks/useDialog';
import { useUpdateStore } from '@/hooks/useStores';
import type { Store } from '@/services/api/stores';

/** The button that archives or restores `store`, and its dialog. */
export function StoreArchiveAction({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog<'archive' | 'restore'>();
  const update = useUpdateStore(store);
  const action = store.archived ? 'restore' : 'archive';
  const archived = action === 'archive';

  return (
    <>
      <WriteButton
        variant={archived ? 'danger' : 'outline'}
        label={t(`stores.${action}.action`)}
        onPress={() => openDialog(action)}
      />
      {dialogName === action && (
        <ConfirmModal
          title={t(`stores.${action}.action`)}
          draftKey={`store/${store.id}/${action}`}
          write={bindWriteValues(update, { archived })}
          submitLabel={t('common.confirm')}
          successMessage={t(`stores.${action}.success`)}
          isDestructive={archived}
          onClose={closeDialog}
        >
          <RecordSummary title={store.name} subtitle={t(`stores.${action}.effect`)} />
        </ConfirmModal>
      )}
    </>
  );
}
