import type { RouteTable } from '../routeTable';

export type ReadingsRouteParams = {};

export const readingsRoutes: RouteTable<ReadingsRouteParams> = {};
