import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartnerForm } from '@/components/partners/PartnerForm';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { usePartner, useUpdatePartner } from '@/hooks/usePartners';
import type { Partner } from '@/services/api/partners';

function EditPartnerForm({ partner }: { partner: Partner }): ReactNode {
  return <PartnerForm partner={partner} write={useUpdatePartner(partner)} />;
}

export default function EditPartnerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePartner(id);
  if (query.data) return <EditPartnerForm partner={query.data} />;
  return <PlaceholderScreen section="users" title={t('partners.edit')} query={query} />;
}
