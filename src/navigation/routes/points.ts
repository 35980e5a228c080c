import { PointsScreen } from '../../screens/points/PointsScreen';
import type { RouteTable } from '../routeTable';

export type PointsRouteParams = {
  Points: undefined;
};

export const pointsRoutes: RouteTable<PointsRouteParams> = {
  Points: () => PointsScreen,
};
