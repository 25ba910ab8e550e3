import accounts from './001-accounts.ts';
import auditAndIdempotency from './002-audit-and-idempotency.ts';
import clientsAndStores from './003-clients-and-stores.ts';
import contracts from './004-contracts.ts';
import billsAndPayments from './005-bills-and-payments.ts';
import notifications from './006-notifications.ts';
import monthEnd from './007-month-end.ts';

/** In order of application. A released migration never changes: append a new one. */
export const MIGRATIONS = [
  { name: '001-accounts', sql: accounts },
  { name: '002-audit-and-idempotency', sql: auditAndIdempotency },
  { name: '003-clients-and-stores', sql: clientsAndStores },
  { name: '004-contracts', sql: contracts },
  { name: '005-bills-and-payments', sql: billsAndPayments },
  { name: '006-notifications', sql: notifications },
  { name: '007-month-end', sql: monthEnd },
];
