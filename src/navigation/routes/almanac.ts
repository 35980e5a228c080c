import type { RouteTable } from '../routeTable';

export type AlmanacRouteParams = {};

export const almanacRoutes: RouteTable<AlmanacRouteParams> = {};
