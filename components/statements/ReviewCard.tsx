import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Statement } from '@/services/api/statements';
import { formatTimestamp, joinDetails } from '@/utils/format';
import { ReviewBadge } from './ReviewBadge';

export function ReviewCard({ review }: Pick<Statement, 'review'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('statements.signOff')} accessory={<ReviewBadge status={review?.status} />}>
      {review && (
        <AppText variant="caption">
          {joinDetails(review.reviewedByName, formatTimestamp(review.at))}
        </AppText>
      )}
      {review?.comment ? <AppText>{review.comment}</AppText> : null}
      {review?.status === 'outdated' && (
        <Notice tone="amber" message={t('statements.outdatedNotice')} />
      )}
    </Card>
  );
}
