export const CONTRACT_ERROR_CODES = [
  'duplicate_contract_number',
  'end_not_after_start',
  'store_of_other_client',
  'parent_of_other_client',
  'parent_is_child',
  'parent_voided',
  'outside_parent_term',
  'contract_not_draft',
] as const;
