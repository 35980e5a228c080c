import type { RouteTable } from '../routeTable';

export type IchingRouteParams = {};

export const ichingRoutes: RouteTable<IchingRouteParams> = {};
