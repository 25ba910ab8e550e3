import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LAST_STAGE, type Stage } from '@domain/stages';
import { Badge } from '@/components/ui/Badge';

export function StageBadge({ stage }: { stage: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`stores.stages.${stage as Stage}`)}
      tone={stage === LAST_STAGE ? 'green' : 'purple'}
    />
  );
}
