import type { Route } from '../http/routeTypes.ts';
import { authRoutes } from './auth/routes.ts';
import { balanceRoutes } from './balances/routes.ts';
import { batchPaymentRoutes } from './batchPayments/routes.ts';
import { billRoutes } from './bills/routes.ts';
import { clientRoutes } from './clients/routes.ts';
import { contractRoutes } from './contracts/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { meRoutes } from './me/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { overviewRoutes } from './overview/routes.ts';
import { partnerRoutes } from './partners/routes.ts';
import { paymentRoutes } from './payments/routes.ts';
import { periodRoutes } from './periods/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import { statementRoutes } from './statements/routes.ts';
import { storeRoutes } from './stores/routes.ts';
import { userRoutes } from './users/routes.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...userRoutes,
  ...partnerRoutes,
  ...overviewRoutes,
  ...clientRoutes,
  ...storeRoutes,
  ...contractRoutes,
  ...billRoutes,
  ...paymentRoutes,
  ...batchPaymentRoutes,
  ...balanceRoutes,
  ...statementRoutes,
  ...periodRoutes,
  ...reportRoutes,
  ...notificationRoutes,
];
