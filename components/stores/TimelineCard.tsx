import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedCard } from '@/components/shared/PagedCard';
import { AppText } from '@/components/ui/AppText';
import { TimelineEntry } from '@/components/ui/TimelineEntry';
import { useQueueEntries } from '@/context/StageQueueContext';
import { useTimeline } from '@/hooks/useStores';
import type { Comment, StageEvent } from '@/services/api/stores';
import { formatTimestamp, joinDetails } from '@/utils/format';
import { CommentForm } from './CommentForm';
import { PhotoGrid } from './photos/PhotoGrid';
import { useServerPhotos } from './photos/usePhotos';
import { QueueEntryRow } from './queue/QueueEntryRow';
import { describeStageChange } from './stageText';

interface TimelineCardProps {
  storeId: string;
  canComment: boolean;
}

function StageEventRow({ event }: { event: StageEvent }): ReactNode {
  const isAdvance = event.toStage > event.fromStage;
  return (
    <TimelineEntry
      icon={isAdvance ? 'checkmark' : 'arrow-undo'}
      tone={isAdvance ? 'green' : 'red'}
      title={describeStageChange(event)}
      subtitle={joinDetails(event.actorName, formatTimestamp(event.at))}
    >
      <AppText selectable>{event.note}</AppText>
      <PhotoGrid photos={useServerPhotos(event.photoPaths)} />
    </TimelineEntry>
  );
}

function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  return (
    <TimelineEntry
      icon="chatbubble"
      tone="blue"
      title={t('stores.comments.title', { name: comment.authorName })}
      subtitle={formatTimestamp(comment.at)}
    >
      <AppText selectable>{comment.body}</AppText>
    </TimelineEntry>
  );
}

/** A store's unsent changes, stage events and comments, newest first. */
export function TimelineCard({ storeId, canComment }: TimelineCardProps): ReactNode {
  const { t } = useTranslation();
  const entries = useQueueEntries()
    .filter((entry) => entry.storeId === storeId)
    .reverse();
  return (
    <PagedCard
      title={t('stores.activity')}
      query={useTimeline(storeId)}
      emptyMessage={entries.length === 0 ? t('stores.noActivity') : undefined}
      header={
        <>
          {canComment && <CommentForm storeId={storeId} />}
          {entries.map((entry) => (
            <QueueEntryRow key={entry.id} entry={entry} />
          ))}
        </>
      }
      renderItem={(item) =>
        item.type === 'comment' ? <CommentRow comment={item} /> : <StageEventRow event={item} />
      }
    />
  );
}
