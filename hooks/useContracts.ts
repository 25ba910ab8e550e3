import type { UseQueryResult } from '@tanstack/react-query';
import {
  activateContract,
  createContract,
  getContract,
  listContracts,
  type Contract,
  type ContractDetail,
} from '@/services/api/contracts';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type WriteOf } from './useWrite';

function getContractKey({ id }: { id: string }): string[] {
  return ['contracts', id];
}

export function useContractList(
  query: QueryOf<'listContracts'>,
): PagedQuery<ResultOf<'listContracts'>> {
  return usePagedQuery(['contracts', 'list', query], (cursor) =>
    listContracts({ ...query, cursor }),
  );
}

export function useContract(id: string): UseQueryResult<ContractDetail> {
  return useRecordQuery(getContractKey({ id }), () => getContract(id));
}

export function useCreateContract(): WriteOf<'createContract'> {
  return useWrite(createContract, getContractKey);
}

export function useActivateContract(contract: Contract): WriteOf<'activateContract'> {
  return useRecordWrite(contract, activateContract, getContractKey);
}
