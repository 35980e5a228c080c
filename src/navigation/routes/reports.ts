import type { RouteTable } from '../routeTable';

export type ReportsRouteParams = {};

export const reportsRoutes: RouteTable<ReportsRouteParams> = {};
