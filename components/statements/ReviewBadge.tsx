import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewStatus } from '@domain/statements';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';

const REVIEW_TONES = {
  pending: 'blue',
  confirmed: 'green',
  disputed: 'red',
  outdated: 'amber',
} satisfies Record<string, Tone>;

export function ReviewBadge({ status }: { status: ReviewStatus | undefined }): ReactNode {
  const { t } = useTranslation();
  const state = status ?? 'pending';
  return <Badge label={t(`statements.reviewStatus.${state}`)} tone={REVIEW_TONES[state]} />;
}
