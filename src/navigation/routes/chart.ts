import type { RouteTable } from '../routeTable';

export type ChartRouteParams = {};

export const chartRoutes: RouteTable<ChartRouteParams> = {};
