import type { RouteTable } from '../routeTable';

export type ProfileRouteParams = {};

export const profileRoutes: RouteTable<ProfileRouteParams> = {};
