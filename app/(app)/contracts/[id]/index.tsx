import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivateContractModal } from '@/components/contracts/ActivateContractModal';
import { ContractTermsCard } from '@/components/contracts/ContractTermsCard';
import { ProfitCard } from '@/components/contracts/ProfitCard';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useContract } from '@/hooks/useContracts';
import { useDialog } from '@/hooks/useDialog';
import { joinDetails } from '@/utils/format';

export default function ContractDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContract(id);
  const canActivate = useHasPermission('contract.activate');
  const { dialogName, openDialog, closeDialog } = useDialog<'activate'>();
  const contract = query.data;
  if (!contract) {
    return <PlaceholderScreen section="contracts" title={t('contracts.contract')} query={query} />;
  }

  return (
    <Screen
      section="contracts"
      title={contract.number}
      subtitle={joinDetails(contract.clientName, contract.storeName)}
    >
      <ScreenContent>
        <ContractTermsCard contract={contract} />
        <ProfitCard
          title={t('contracts.profit')}
          profit={contract.profit}
          hasPartner={contract.partnerId !== null}
        />
      </ScreenContent>
      {canActivate && contract.status === 'draft' && (
        <ScreenFooter>
          <WriteButton label={t('contracts.activate')} onPress={() => openDialog('activate')} />
        </ScreenFooter>
      )}
      {dialogName === 'activate' && (
        <ActivateContractModal contract={contract} onClose={closeDialog} />
      )}
    </Screen>
  );
}
