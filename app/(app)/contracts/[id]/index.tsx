import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivateContractModal } from '@/components/contracts/ActivateContractModal';
import { ChildContractsCard } from '@/components/contracts/ChildContractsCard';
import { ContractBillRow } from '@/components/contracts/ContractBillRow';
import { ContractTermsCard } from '@/components/contracts/ContractTermsCard';
import { DeleteContractModal } from '@/components/contracts/DeleteContractModal';
import { EndContractModal } from '@/components/contracts/EndContractModal';
import { KeptBillsCard } from '@/components/contracts/KeptBillsCard';
import { ProfitCard } from '@/components/contracts/ProfitCard';
import { ScheduleCard } from '@/components/contracts/ScheduleCard';
import { useContractActions } from '@/components/contracts/useContractActions';
import { VoidContractModal } from '@/components/contracts/VoidContractModal';
import { HistoryCard } from '@/components/shared/HistoryCard';
import { PagedCard } from '@/components/shared/PagedCard';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { Screen } from '@/components/shared/Screen';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { WriteButton } from '@/components/shared/WriteButton';
import { useBillList } from '@/hooks/useBills';
import { useContract, useContractHistory } from '@/hooks/useContracts';
import { useDialog } from '@/hooks/useDialog';
import type { ContractDetail } from '@/services/api/contracts';
import { joinDetails } from '@/utils/format';

interface LoadedContractScreenProps {
  contract: ContractDetail;
  billsQuery: ReturnType<typeof useBillList>;
  historyQuery: ReturnType<typeof useContractHistory>;
}

function LoadedContractScreen({
  contract,
  billsQuery,
  historyQuery,
}: LoadedContractScreenProps): ReactNode {
  const { t } = useTranslation();
  const { canEdit, canActivate, canRenew, canEnd, canDelete, canVoid } =
    useContractActions(contract);
  const { dialogName, openDialog, closeDialog } = useDialog<
    'activate' | 'end' | 'delete' | 'void'
  >();
  const modalProps = { contract, onClose: closeDialog };

  return (
    <Screen
      section="contracts"
      title={contract.number}
      subtitle={joinDetails(contract.clientName, contract.storeName)}
      actions={[
        canEdit && {
          icon: 'create-outline',
          label: t('contracts.edit'),
          onPress: () => router.push(`/contracts/${contract.id}/edit`),
        },
      ]}
    >
      <ScreenContent>
        {contract.keptBills.length > 0 && <KeptBillsCard bills={contract.keptBills} />}
        <ContractTermsCard contract={contract} />
        <ProfitCard
          title={
            contract.profit.profitPerCycleCents === undefined
              ? t('contracts.ownShare')
              : t('contracts.profit')
          }
          profit={contract.profit}
          hasPartner={contract.partnerId !== null}
        />
        {contract.children.length > 0 && <ChildContractsCard contract={contract} />}
        <ScheduleCard contract={contract} />
        <PagedCard
          title={t('common.tabs.bills')}
          query={billsQuery}
          emptyMessage={t('contracts.noBills')}
          renderItem={(bill) => <ContractBillRow bill={bill} />}
        />
        <HistoryCard query={historyQuery} />
        {canEnd && (
          <WriteButton
            variant="danger"
            label={t('contracts.end')}
            onPress={() => openDialog('end')}
          />
        )}
        {canDelete && (
          <WriteButton
            variant="danger"
            label={t('contracts.delete')}
            onPress={() => openDialog('delete')}
          />
        )}
        {canVoid && (
          <WriteButton
            variant="danger"
            label={t('contracts.void')}
            onPress={() => openDialog('void')}
          />
        )}
      </ScreenContent>
      {canActivate && (
        <ScreenFooter>
          <WriteButton label={t('contracts.activate')} onPress={() => openDialog('activate')} />
        </ScreenFooter>
      )}
      {canRenew && (
        <ScreenFooter>
          <WriteButton
            label={t('contracts.renew')}
            onPress={() => router.push(`/contracts/${contract.id}/renew`)}
          />
        </ScreenFooter>
      )}
      {dialogName === 'activate' && <ActivateContractModal {...modalProps} />}
      {dialogName === 'end' && <EndContractModal {...modalProps} />}
      {dialogName === 'delete' && <DeleteContractModal {...modalProps} />}
      {dialogName === 'void' && <VoidContractModal {...modalProps} />}
    </Screen>
  );
}

export default function ContractDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // The queries start here, so that their requests run in parallel.
  const query = useContract(id);
  const billsQuery = useBillList({ contractId: id });
  const historyQuery = useContractHistory(id);
  if (!query.data) {
    return <PlaceholderScreen section="contracts" title={t('contracts.contract')} query={query} />;
  }
  return (
    <LoadedContractScreen
      contract={query.data}
      billsQuery={billsQuery}
      historyQuery={historyQuery}
    />
  );
}
