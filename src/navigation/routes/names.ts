import type { RouteTable } from '../routeTable';

export type NamesRouteParams = {};

export const namesRoutes: RouteTable<NamesRouteParams> = {};
