import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StoreForm } from '@/components/stores/StoreForm';
import { useCreateStore } from '@/hooks/useStores';
import { toPickedRecord } from '@/utils/formFields';

export default function NewStoreScreen(): ReactNode {
  const { clientId, clientName } = useLocalSearchParams<{
    clientId?: string;
    clientName?: string;
  }>();
  return (
    <StoreForm
      client={toPickedRecord(clientId, clientName)}
      write={useCreateStore()}
      onSuccess={({ id }) => router.replace(`/stores/${id}`)}
    />
  );
}
