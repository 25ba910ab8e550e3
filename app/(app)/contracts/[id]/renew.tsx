import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContractForm } from '@/components/contracts/ContractForm';
import { toContractFormValues } from '@/components/contracts/contractSchema';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Notice } from '@/components/ui/Notice';
import { useContract, useRenewContract } from '@/hooks/useContracts';
import type { ContractDetail } from '@/services/api/contracts';

function RenewContractForm({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { number, parentNumber, renewalDefaults } = contract;
  return (
    <ContractForm
      title={t('contracts.renewTitle')}
      subtitle={number}
      draftKey={`contract/${contract.id}/renew`}
      defaultValues={toContractFormValues({ ...contract, ...renewalDefaults, number: '' })}
      lockedFields={['clientId']}
      write={useRenewContract(contract)}
      submitLabel={t('contracts.saveDraft')}
      successMessage={t('contracts.draftSaved')}
      onSuccess={({ id }) => router.replace(`/contracts/${id}`)}
    >
      <Notice message={t('contracts.renewEffect', { number })} />
      {parentNumber !== null && renewalDefaults.parentId === null && (
        <Notice
          tone="amber"
          message={t('contracts.renewalLeavesParent', { number: parentNumber })}
        />
      )}
    </ContractForm>
  );
}

export default function RenewContractScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContract(id);
  if (query.data) return <RenewContractForm contract={query.data} />;
  return <PlaceholderScreen section="contracts" title={t('contracts.renewTitle')} query={query} />;
}
