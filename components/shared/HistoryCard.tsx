import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditAction } from '@domain/enums';
import { AppText } from '@/components/ui/AppText';
import type { IconMarkerProps } from '@/components/ui/IconMarker';
import { TimelineEntry } from '@/components/ui/TimelineEntry';
import { colors } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/useQueries';
import type { ResultOf } from '@/services/api/types';
import { describeChanges } from '@/utils/auditChanges';
import { formatTimestamp, joinDetails } from '@/utils/format';
import { PagedCard } from './PagedCard';

interface HistoryCardProps {
  query: PagedQuery<ResultOf<'listClientHistory'>>;
}

const ACTION_MARKERS: Partial<Record<AuditAction, IconMarkerProps>> = {
  created: { icon: 'add', tone: 'blue' },
  imported: { icon: 'download', tone: 'blue' },
  generated: { icon: 'add', tone: 'blue' },
  status_changed: { icon: 'flag', tone: 'purple' },
  payment_recorded: { icon: 'cash', tone: 'green' },
  payment_voided: { icon: 'ban', tone: 'red' },
  voided: { icon: 'ban', tone: 'red' },
  written_off: { icon: 'remove-circle', tone: 'red' },
};

/** A record's audit events as a timeline. */
export function HistoryCard({ query }: HistoryCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedCard
      title={t('history.title')}
      query={query}
      emptyMessage={t('history.empty')}
      renderItem={(event) => (
        <TimelineEntry
          {...(ACTION_MARKERS[event.action] ?? { icon: 'pencil', tone: 'gray' })}
          title={t(`history.actions.${event.action}`)}
          subtitle={joinDetails(
            event.actorName ?? t('history.automatic'),
            formatTimestamp(event.at),
          )}
        >
          {describeChanges(event).map((line) => (
            <AppText key={line} variant="secondary" color={colors.text}>
              {line}
            </AppText>
          ))}
          {event.reason ? (
            <AppText variant="secondary" color={colors.text}>
              {t('history.reason', { reason: event.reason })}
            </AppText>
          ) : null}
        </TimelineEntry>
      )}
    />
  );
}
