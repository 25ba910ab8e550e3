import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listNextClientStatuses } from '@domain/clientStatus';
import type { ClientStatus } from '@domain/enums';
import { WriteButton } from '@/components/shared/WriteButton';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { useDialog } from '@/hooks/useDialog';
import type { Client } from '@/services/api/clients';
import { ClientStatusModal } from './ClientStatusModal';

/** One button for each status that the user may move `client` to, and its dialog. */
export function ClientStatusActions({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useDialog<ClientStatus>();
  const nextStatuses = listNextClientStatuses(client.status, useCurrentUser().role);
  const selectedStatus = nextStatuses.find((status) => status === dialogName);

  return (
    <>
      {nextStatuses.map((status) => (
        <WriteButton
          key={status}
          variant={status === 'terminated' ? 'danger' : 'outline'}
          label={t(`clients.moveTo.${status}.action`)}
          onPress={() => openDialog(status)}
        />
      ))}
      {selectedStatus && (
        <ClientStatusModal client={client} status={selectedStatus} onClose={closeDialog} />
      )}
    </>
  );
}
