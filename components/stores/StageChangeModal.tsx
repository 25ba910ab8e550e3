import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { MAX_PHOTO_COUNT } from '@domain/limits';
import { canChangeStage, isPhotoRequired, type Stage, type StageDirection } from '@domain/stages';
import { TextField } from '@/components/form/TextField';
import { FormModal } from '@/components/modals/FormModal';
import { RecordSummary } from '@/components/modals/RecordSummary';
import { Notice } from '@/components/ui/Notice';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { useStageQueue, useUploadProgress } from '@/context/StageQueueContext';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Write } from '@/hooks/useWrite';
import type { Store } from '@/services/api/stores';
import { useIsOnline } from '@/state/connectivity';
import { noteField } from '@/utils/formFields';
import { PhotoField } from './photos/PhotoField';
import { UploadProgress } from './photos/UploadProgress';
import { describeMissingPermission, getStageName } from './stageText';

interface StageChangeModalProps {
  store: Store;
  direction: StageDirection;
  fromStage: number;
  toStage: Stage;
  onClose: () => void;
}

export function StageChangeModal({
  store,
  direction,
  fromStage,
  toStage,
  onClose,
}: StageChangeModalProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const queue = useStageQueue();
  const isOnline = useIsOnline();
  // Another user can move the store while this dialog is open.
  const isPermitted = canChangeStage(useCurrentUser().role, fromStage);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const [uploadId, setUploadId] = useState<string>();
  const uploadedFraction = useUploadProgress(uploadId);
  const needsPhoto = isPhotoRequired(fromStage, toStage);
  const stageName = getStageName(toStage);

  const write: Write<{ note: string; photos: string[] }, 'sent' | 'queued'> = {
    updatedAt: store.updatedAt,
    send: ({ note, photos }, { idempotencyKey, updatedAt = store.updatedAt }) => {
      setUploadId(photos.length > 0 ? idempotencyKey : undefined);
      return queue.submitChange({
        id: idempotencyKey,
        storeId: store.id,
        storeName: store.name,
        storeUpdatedAt: updatedAt,
        fromStage,
        toStage,
        note,
        photoPaths: photos,
      });
    },
  };

  const form = useSubmitForm({
    draftKey: `store/${store.id}/${direction}`,
    schema: z.object({
      note: noteField,
      photos: z
        .array(z.string())
        .check(
          z.minLength(needsPhoto ? 1 : 0, t('errors.photo_required')),
          z.maxLength(MAX_PHOTO_COUNT, t('errors.too_many_photos', { limit: MAX_PHOTO_COUNT })),
        ),
    }),
    defaultValues: { note: '', photos: [] },
    write,
    successMessage: (outcome) =>
      outcome === 'sent'
        ? t(`stores.${direction}.success`, { stageName })
        : t('stores.queue.queued'),
    onSuccess: onClose,
  });

  function discardDraft(): void {
    photoPicker.deletePhotos(form.getValues('photos'));
    form.discardDraft();
  }

  return (
    <FormModal
      title={t(`stores.${direction}.title`, { stageName })}
      form={{ ...form, discardDraft }}
      submitLabel={t('common.confirm')}
      isDestructive={direction === 'return'}
      isSubmitDisabled={!isPermitted || isAddingPhotos}
      worksOffline
      onClose={onClose}
    >
      <RecordSummary title={store.name} subtitle={`${getStageName(fromStage)} → ${stageName}`} />
      {!isPermitted && <Notice tone="red" message={describeMissingPermission(fromStage)} />}
      {!isOnline && <Notice tone="amber" message={t('stores.queue.offlineNotice')} />}
      <PhotoField
        control={form.control}
        name="photos"
        label={t('stores.photos.label')}
        isRequired={needsPhoto}
        disabled={form.isSubmitting}
        onBusyChange={setIsAddingPhotos}
      />
      {uploadedFraction !== undefined && <UploadProgress fraction={uploadedFraction} />}
      <TextField
        control={form.control}
        name="note"
        type="note"
        label={t(`stores.${direction}.note`)}
        isRequired
      />
    </FormModal>
  );
}
