import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonthsToMonth } from '@domain/calendar';
import { ContractForm } from '@/components/contracts/ContractForm';
import { toContractFormValues } from '@/components/contracts/contractSchema';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Notice } from '@/components/ui/Notice';
import { useContract, useUpdateContract } from '@/hooks/useContracts';
import type { ContractDetail } from '@/services/api/contracts';
import { getCurrentMonth } from '@/utils/companyTime';
import { navigateBack } from '@/utils/navigation';

function EditContractForm({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { lockedFields } = contract;
  const nextMonth = addMonthsToMonth(getCurrentMonth(), 1);
  return (
    <ContractForm
      title={t('contracts.edit')}
      subtitle={contract.number}
      draftKey={`contract/${contract.id}`}
      defaultValues={toContractFormValues(contract)}
      lockedFields={lockedFields}
      write={useUpdateContract(contract)}
      submitLabel={t('common.save')}
      successMessage={t('contracts.saved')}
      onSuccess={navigateBack}
    >
      {lockedFields.length > 0 && (
        <>
          <Notice tone="gray" message={t('contracts.lockedByBills')} />
          <Notice message={t('contracts.repricingEffect', { month: nextMonth })} />
        </>
      )}
    </ContractForm>
  );
}

export default function EditContractScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContract(id);
  if (query.data) return <EditContractForm contract={query.data} />;
  return <PlaceholderScreen section="contracts" title={t('contracts.edit')} query={query} />;
}
