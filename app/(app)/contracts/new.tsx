import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonthsToMonth, getFirstDayOfMonth, getLastDayOfMonth } from '@domain/calendar';
import { ContractPartyFields } from '@/components/contracts/ContractPartyFields';
import { contractSchema } from '@/components/contracts/contractSchema';
import { ContractTermFields } from '@/components/contracts/ContractTermFields';
import { ProfitPreview } from '@/components/contracts/ProfitPreview';
import { FormScreen } from '@/components/form/FormScreen';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { useCreateContract } from '@/hooks/useContracts';
import { useStore } from '@/hooks/useStores';
import { useSubmitForm } from '@/hooks/useSubmitForm';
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
  const form = useSubmitForm({
    draftKey: `contract/new/${store?.id ?? client?.id ?? ''}`,
    schema: contractSchema,
    defaultValues: {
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
    },
    write: useCreateContract(),
    successMessage: t('contracts.draftSaved'),
    onSuccess: ({ id }) => router.replace(`/contracts/${id}`),
  });

  return (
    <FormScreen
      section="contracts"
      title={t('contracts.new')}
      subtitle={joinDetails(client?.label, store?.name)}
      form={form}
      submitLabel={t('contracts.saveDraft')}
    >
      <ContractPartyFields form={form} />
      <ContractTermFields control={form.control} />
      <ProfitPreview control={form.control} />
    </FormScreen>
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
