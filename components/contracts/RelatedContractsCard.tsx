import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRecordLink } from '@/components/shared/AddRecordLink';
import { PagedCard } from '@/components/shared/PagedCard';
import { useHasPermission } from '@/context/CurrentUserContext';
import { useContractList } from '@/hooks/useContracts';
import { ContractRow } from './ContractRow';

interface RelatedContractsCardProps {
  filter: { clientId: string } | { storeId: string };
  /** Prefills the new contract's form. Without it there is no add button. */
  formParams: { clientId: string; clientName: string } | { storeId: string } | undefined;
}

/** The contracts of a client or a store. */
export function RelatedContractsCard({ filter, formParams }: RelatedContractsCardProps): ReactNode {
  const { t } = useTranslation();
  const canAdd = useHasPermission('contract.draft');
  return (
    <PagedCard
      title={t('common.tabs.contracts')}
      query={useContractList(filter)}
      emptyMessage={t('contracts.emptyTitle')}
      accessory={
        canAdd &&
        formParams && (
          <AddRecordLink
            label={t('contracts.add')}
            href={{ pathname: '/contracts/new', params: formParams }}
          />
        )
      }
      renderItem={(contract) => <ContractRow contract={contract} />}
    />
  );
}
