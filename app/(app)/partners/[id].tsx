import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartnerForm } from '@/components/partners/PartnerForm';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { usePartner, useUpdatePartner } from '@/hooks/usePartners';
import type { Partner } from '@/services/api/partners';

function EditPartnerForm({ partner }: { partner: Partner }): ReactNode {
  const update = useUpdatePartner(partner);
  // The server refuses an empty contactPhone, so it is omitted while an imported partner lacks one.
  const send: typeof update.send = (values, attempt) =>
    update.send({ ...values, contactPhone: values.contactPhone || undefined }, attempt);
  return <PartnerForm partner={partner} write={{ ...update, send }} />;
}

export default function EditPartnerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePartner(id);
  if (query.data) return <EditPartnerForm partner={query.data} />;
  return <PlaceholderScreen section="users" title={t('partners.edit')} query={query} />;
}
