import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonthsToMonth, getFirstDayOfMonth, getLastDayOfMonth } from '@domain/calendar';
import { ContractForm } from '@/components/contracts/ContractForm';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { useCreateContract } from '@/hooks/useContracts';
import { useStore } from '@/hooks/useStores';
import type { Store } from '@/services/api/stores';
import { getCurrentMonth } from '@/utils/companyTime';
import { joinDetails } from '@/utils/format';
import { toPickedRecord, type PickedRecord } from '@/utils/formFields';

interface NewContractFormProps {
  client: PickedRecord | null;
  store?: Store;
}

function NewContractForm({ client, store }: NewContractFormProps): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getCurrentMonth();
  return (
    <ContractForm
      title={t('contracts.new')}
      subtitle={joinDetails(client?.label, store?.name)}
      draftKey={`contract/new/${store?.id ?? client?.id ?? ''}`}
      defaultValues={{
        clientId: client,
        storeId: toPickedRecord(store?.id, store?.name),
        parentId: null,
        partnerId: toPickedRecord(store?.partnerId, store?.partnerName),
        number: '',
        startDate: getFirstDayOfMonth(currentMonth),
        endDate: getLastDayOfMonth(addMonthsToMonth(currentMonth, 11)),
        cycle: 'monthly',
        paymentTermDays: '0',
        clientFeeCents: '',
        payableCents: '',
        partnerSharePct: String(store?.partnerDefaultSharePct ?? 0),
      }}
      write={useCreateContract()}
      submitLabel={t('contracts.saveDraft')}
      successMessage={t('contracts.draftSaved')}
      onSuccess={({ id }) => router.replace(`/contracts/${id}`)}
    />
  );
}

function NewStoreContractForm({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useStore(storeId);
  const store = query.data;
  if (!store) {
    return <PlaceholderScreen section="contracts" title={t('contracts.new')} query={query} />;
  }
  return (
    <NewContractForm client={toPickedRecord(store.clientId, store.clientName)} store={store} />
  );
}

export default function NewContractScreen(): ReactNode {
  const { clientId, clientName, storeId } = useLocalSearchParams<{
    clientId?: string;
    clientName?: string;
    storeId?: string;
  }>();
  return storeId ? (
    <NewStoreContractForm storeId={storeId} />
  ) : (
    <NewContractForm client={toPickedRecord(clientId, clientName)} />
  );
}
