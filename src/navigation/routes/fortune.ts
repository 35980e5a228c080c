import type { RouteTable } from '../routeTable';

export type FortuneRouteParams = {};

export const fortuneRoutes: RouteTable<FortuneRouteParams> = {};
