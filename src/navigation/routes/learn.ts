import type { RouteTable } from '../routeTable';

export type LearnRouteParams = {};

export const learnRoutes: RouteTable<LearnRouteParams> = {};
