import type { Route } from '../../http/routeTypes.ts';

export const periodRoutes: Route[] = [];
