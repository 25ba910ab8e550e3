import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ClientForm } from '@/components/clients/ClientForm';
import { useCreateClient } from '@/hooks/useClients';

export default function NewClientScreen(): ReactNode {
  return (
    <ClientForm
      write={useCreateClient()}
      onSuccess={({ id }) => router.replace(`/clients/${id}`)}
    />
  );
}
