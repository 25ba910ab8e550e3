import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceholderScreen } from '@/components/shared/PlaceholderScreen';
import { StoreForm } from '@/components/stores/StoreForm';
import { useStore, useUpdateStore } from '@/hooks/useStores';
import type { Store } from '@/services/api/stores';
import { toPickedRecord } from '@/utils/formFields';
import { navigateBack } from '@/utils/navigation';

function EditStoreForm({ store }: { store: Store }): ReactNode {
  return (
    <StoreForm
      store={store}
      client={toPickedRecord(store.clientId, store.clientName)}
      write={useUpdateStore(store)}
      onSuccess={navigateBack}
    />
  );
}

export default function EditStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStore(id);
  if (query.data) return <EditStoreForm store={query.data} />;
  return <PlaceholderScreen section="stores" title={t('stores.edit')} query={query} />;
}
