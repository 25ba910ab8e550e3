import type { UseQueryResult } from '@tanstack/react-query';
import {
  activateContract,
  createContract,
  deleteContract,
  endContract,
  getContract,
  listContractHistory,
  listContracts,
  renewContract,
  updateContract,
  voidContract,
  type Contract,
  type ContractDetail,
} from '@/services/api/contracts';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type Write, type WriteOf } from './useWrite';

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

export function useContractHistory(id: string): PagedQuery<ResultOf<'listContractHistory'>> {
  return usePagedQuery([...getContractKey({ id }), 'history'], (cursor) =>
    listContractHistory(id, { cursor }),
  );
}

export function useCreateContract(): WriteOf<'createContract'> {
  return useWrite(createContract, getContractKey);
}

export function useActivateContract(contract: Contract): WriteOf<'activateContract'> {
  return useRecordWrite(contract, activateContract, getContractKey);
}

export function useUpdateContract(contract: Contract): WriteOf<'updateContract'> {
  return useRecordWrite(contract, updateContract, getContractKey);
}

export function useEndContract(contract: Contract): WriteOf<'endContract'> {
  return useRecordWrite(contract, endContract, getContractKey);
}

export function useVoidContract(contract: Contract): WriteOf<'voidContract'> {
  return useRecordWrite(contract, voidContract, getContractKey);
}

export function useRenewContract({ id }: Contract): WriteOf<'renewContract'> {
  return useWrite(
    (body, idempotencyKey) => renewContract(id, body, idempotencyKey),
    getContractKey,
  );
}

export function useDeleteContract({ id }: Contract): Write<object, void> {
  return useWrite(() => deleteContract(id));
}
