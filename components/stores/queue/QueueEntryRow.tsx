import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGrid } from '@/components/stores/photos/PhotoGrid';
import { UploadProgress } from '@/components/stores/photos/UploadProgress';
import { useLocalPhotos } from '@/components/stores/photos/usePhotos';
import { describeStageChange, getStageName } from '@/components/stores/stageText';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { TimelineEntry } from '@/components/ui/TimelineEntry';
import { useUploadProgress } from '@/context/StageQueueContext';
import type { QueueEntry, Refusal } from '@/services/offline/StageQueueStorage';
import { translateErrorCode } from '@/utils/errorMessages';
import { joinDetails } from '@/utils/format';
import { QueueEntryActions } from './QueueEntryActions';

interface QueueEntryRowProps {
  entry: QueueEntry;
  showsStoreName?: boolean;
}

export function QueueEntryRow({ entry, showsStoreName }: QueueEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const photos = useLocalPhotos(entry.photoPaths);
  const uploadedFraction = useUploadProgress(entry.id);
  const isSending = uploadedFraction !== undefined;
  const { refusal } = entry;

  function describeStatus(): string {
    if (refusal) return t('stores.queue.status.refused');
    return isSending ? t('stores.queue.status.sending') : t('stores.queue.status.pending');
  }

  function describeRefusal({ code, params }: Refusal): string {
    if (code === 'not_found') return t('stores.queue.storeUnavailable');
    if (code === 'stale_record') {
      return t('stores.queue.storeMoved', { stageName: getStageName(entry.fromStage) });
    }
    return translateErrorCode({ code, params });
  }

  return (
    <TimelineEntry
      icon={refusal ? 'alert' : 'cloud-upload'}
      tone={refusal ? 'red' : 'amber'}
      title={describeStageChange(entry)}
      subtitle={joinDetails(showsStoreName && entry.storeName, describeStatus())}
    >
      <AppText selectable>{entry.note}</AppText>
      <PhotoGrid photos={photos} />
      {isSending && photos.length > 0 && <UploadProgress fraction={uploadedFraction} />}
      {refusal && <Notice tone="red" message={describeRefusal(refusal)} />}
      {!isSending && <QueueEntryActions entry={entry} />}
    </TimelineEntry>
  );
}
