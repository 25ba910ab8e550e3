import type { ReactNode } from 'react';
import { RecordSummary } from '@/components/modals/RecordSummary';
import type { Contract } from '@/services/api/contracts';
import { joinDetails } from '@/utils/format';

export function ContractSummary({ contract }: { contract: Contract }): ReactNode {
  return (
    <RecordSummary
      title={contract.number}
      subtitle={joinDetails(contract.clientName, contract.storeName)}
    />
  );
}
