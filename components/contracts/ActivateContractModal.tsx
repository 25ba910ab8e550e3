import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmModal } from '@/components/modals/ConfirmModal';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useActivateContract } from '@/hooks/useContracts';
import type { ContractDetail } from '@/services/api/contracts';
import { ContractSummary } from './ContractSummary';

interface ActivateContractModalProps {
  contract: ContractDetail;
  onClose: () => void;
}

export function ActivateContractModal({
  contract,
  onClose,
}: ActivateContractModalProps): ReactNode {
  const { t } = useTranslation();
  const { partnerShareCents } = contract.profit;
  return (
    <ConfirmModal
      title={t('contracts.activateTitle')}
      draftKey={`contract/${contract.id}/activate`}
      write={useActivateContract(contract)}
      submitLabel={t('contracts.activate')}
      successMessage={t('contracts.activated')}
      onClose={onClose}
    >
      <ContractSummary contract={contract} />
      <AppText variant="secondary">{t('contracts.activateEffect')}</AppText>
      {!contract.partnerId && partnerShareCents > 0 && (
        <Notice tone="amber" message={t('contracts.companyKeepsShare', { partnerShareCents })} />
      )}
    </ConfirmModal>
  );
}
