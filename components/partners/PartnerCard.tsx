import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import type { Partner } from '@/services/api/partners';

export function PartnerCard({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={partner.name} onPress={() => router.push(`/partners/${partner.id}`)}>
      <IconLine icon="call-outline" text={partner.contactPhone} />
      <IconLine
        icon="pie-chart-outline"
        text={t('partners.defaultShareValue', { defaultSharePct: partner.defaultSharePct })}
      />
    </Card>
  );
}
