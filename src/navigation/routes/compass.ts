import type { RouteTable } from '../routeTable';

export type CompassRouteParams = {};

export const compassRoutes: RouteTable<CompassRouteParams> = {};
