import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmModal } from '@/components/modals/ConfirmModal';
import { Notice } from '@/components/ui/Notice';
import { useDeleteContract } from '@/hooks/useContracts';
import type { Contract } from '@/services/api/contracts';
import { navigateBack } from '@/utils/navigation';
import { ContractSummary } from './ContractSummary';

interface DeleteContractModalProps {
  contract: Contract;
  onClose: () => void;
}

export function DeleteContractModal({ contract, onClose }: DeleteContractModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      title={t('contracts.delete')}
      draftKey={`contract/${contract.id}/delete`}
      write={useDeleteContract(contract)}
      submitLabel={t('common.confirm')}
      successMessage={t('contracts.deleted')}
      isDestructive
      onSuccess={navigateBack}
      onClose={onClose}
    >
      <ContractSummary contract={contract} />
      <Notice tone="amber" message={t('contracts.deleteEffect')} />
    </ConfirmModal>
  );
}
