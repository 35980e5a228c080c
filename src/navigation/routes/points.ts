import type { RouteTable } from '../routeTable';

export type PointsRouteParams = {};

export const pointsRoutes: RouteTable<PointsRouteParams> = {};
