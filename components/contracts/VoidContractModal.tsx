import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonModal } from '@/components/modals/ReasonModal';
import { Notice } from '@/components/ui/Notice';
import { useVoidContract } from '@/hooks/useContracts';
import type { Contract } from '@/services/api/contracts';
import { ContractSummary } from './ContractSummary';

interface VoidContractModalProps {
  contract: Contract;
  onClose: () => void;
}

export function VoidContractModal({ contract, onClose }: VoidContractModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ReasonModal
      title={t('contracts.void')}
      draftKey={`contract/${contract.id}/void`}
      write={useVoidContract(contract)}
      submitLabel={t('common.confirm')}
      successMessage={t('contracts.voided')}
      onClose={onClose}
    >
      <ContractSummary contract={contract} />
      <Notice tone="amber" message={t('contracts.voidEffect')} />
    </ReasonModal>
  );
}
