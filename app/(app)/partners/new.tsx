import type { ReactNode } from 'react';
import { PartnerForm } from '@/components/partners/PartnerForm';
import { useCreatePartner } from '@/hooks/usePartners';

export default function NewPartnerScreen(): ReactNode {
  return <PartnerForm write={useCreatePartner()} />;
}
