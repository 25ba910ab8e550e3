import type { Route } from '../../http/routeTypes.ts';

export const reportRoutes: Route[] = [];
