export const CONTRACT_ERROR_CODES = ['duplicate_contract_number'] as const;
