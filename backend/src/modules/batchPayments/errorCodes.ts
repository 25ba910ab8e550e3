export const BATCH_PAYMENT_ERROR_CODES = ['duplicate_allocation', 'mixed_counterparties'] as const;
