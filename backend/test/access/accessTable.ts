// The access rules, stated independently of the server's permission table.
export const ROLES = ['admin', 'business', 'finance', 'engineer', 'partner'];
export const NO_TOKEN = 'no token';

const ANYONE = [...ROLES, NO_TOKEN];
const ADMIN = ['admin'];
const BUSINESS = ['admin', 'business'];
const FINANCE = ['admin', 'finance'];
const OFFICE = ['admin', 'business', 'finance'];
const OFFICE_AND_PARTNER = [...OFFICE, 'partner'];
const FINANCE_AND_PARTNER = [...FINANCE, 'partner'];

export const ACCESS_TABLE = [
  ['GET /health', 200, ANYONE],
  ['POST /auth/code', 204, ANYONE],
  ['POST /auth/verify', 200, ANYONE],
  ['POST /auth/sign-out', 204, ROLES],
  ['GET /me', 200, ROLES],
  ['PATCH /me', 200, ROLES],
  ['PUT /me/device-token', 204, ROLES],

  ['GET /users', 200, BUSINESS],
  ['POST /users', 201, ADMIN],
  ['GET /users/{id}', 200, ADMIN],
  ['PATCH /users/{id}', 200, ADMIN],
  ['GET /partners', 200, OFFICE],
  ['POST /partners', 201, ADMIN],
  ['GET /partners/{id}', 200, OFFICE],
  ['PATCH /partners/{id}', 200, ADMIN],

  ['GET /overview', 200, OFFICE_AND_PARTNER],
  ['GET /overview/clients/{id}/stores', 200, OFFICE_AND_PARTNER],
  ['GET /overview/clients/{id}/contracts', 200, OFFICE_AND_PARTNER],
  ['GET /clients', 200, ROLES],
  ['POST /clients', 201, BUSINESS],
  ['GET /clients/{id}', 200, ROLES],
  ['PATCH /clients/{id}', 200, BUSINESS],
  ['POST /clients/{id}/status', 200, BUSINESS],
  ['GET /clients/{id}/history', 200, OFFICE],

  ['GET /stores', 200, ROLES],
  ['POST /stores', 201, BUSINESS],
  ['GET /stores/{id}', 200, ROLES],
  ['PATCH /stores/{id}', 200, BUSINESS],
  ['POST /stores/{id}/stages', 200, [...BUSINESS, 'engineer']],
  ['GET /stores/{id}/stages', 200, ROLES],
  ['POST /stores/{id}/comments', 201, ROLES],
  ['GET /stores/{id}/comments', 200, ROLES],
  ['GET /stores/{id}/timeline', 200, ROLES],
  ['GET /photos/{id}', 200, ROLES],
  ['GET /photos/{id}/thumbnail', 200, ROLES],

  ['GET /contracts', 200, OFFICE_AND_PARTNER],
  ['POST /contracts', 201, BUSINESS],
  ['GET /contracts/{id}', 200, OFFICE_AND_PARTNER],
  ['PATCH /contracts/{id}', 200, BUSINESS],
  ['DELETE /contracts/{id}', 204, BUSINESS],
  ['POST /contracts/{id}/activate', 200, FINANCE],
  ['POST /contracts/{id}/end', 200, FINANCE],
  ['POST /contracts/{id}/void', 200, ADMIN],
  ['POST /contracts/{id}/renew', 201, BUSINESS],
  ['GET /contracts/{id}/history', 200, OFFICE_AND_PARTNER],

  ['GET /bills', 200, OFFICE_AND_PARTNER],
  ['POST /bills', 201, FINANCE],
  ['GET /bills.csv', 200, FINANCE_AND_PARTNER],
  ['GET /bills/unbilled-months', 200, FINANCE],
  ['GET /bills/generation-preview', 200, FINANCE],
  ['POST /bills/generate', 200, FINANCE],
  ['GET /bills/{id}', 200, OFFICE_AND_PARTNER],
  ['GET /bills/{id}/history', 200, OFFICE_AND_PARTNER],
  ['POST /bills/{id}/void', 200, ADMIN],
  ['POST /bills/{id}/write-off', 200, ADMIN],
  ['POST /bills/{id}/write-off/undo', 200, ADMIN],
  ['POST /bills/{id}/payments', 200, FINANCE],
  ['POST /bills/{id}/settle', 200, FINANCE],
  ['POST /payments/{id}/void', 200, ADMIN],

  ['GET /payments/batch/bills', 200, FINANCE],
  ['POST /payments/batch', 201, FINANCE],
  ['GET /balances', 200, FINANCE],
  ['GET /statements', 200, FINANCE_AND_PARTNER],
  ['GET /statements.csv', 200, FINANCE_AND_PARTNER],
  ['POST /statements/review', 201, ['partner']],
  ['GET /periods', 200, FINANCE],
  ['GET /periods/{month}/checklist', 200, FINANCE],
  ['POST /periods/{month}/close', 204, FINANCE],
  ['POST /periods/{month}/reopen', 204, ADMIN],
  ['GET /reports', 200, FINANCE],
  ['GET /reports/forecast', 200, FINANCE],

  ['GET /notifications', 200, ROLES],
  ['POST /notifications', 201, ADMIN],
  ['POST /notifications/read-all', 204, ROLES],
  ['POST /notifications/{id}/read', 200, ROLES],
].map(([route, successStatus, permittedCallers]) => ({ route, successStatus, permittedCallers }));

export function getAccessRow(route) {
  return ACCESS_TABLE.find((row) => row.route === route);
}
