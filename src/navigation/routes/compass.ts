import { CompassScreen } from '../../screens/compass/CompassScreen';
import { FlyingStarsScreen } from '../../screens/compass/FlyingStarsScreen';
import type { HomeSource } from '../../screens/compass/hooks/useHomeEditor';
import type { RouteTable } from '../routeTable';

export type CompassRouteParams = {
  Compass: undefined;
  FlyingStars: HomeSource | undefined;
};

export const compassRoutes: RouteTable<CompassRouteParams> = {
  Compass: () => CompassScreen,
  FlyingStars: () => FlyingStarsScreen,
};
