import type { RouteTable } from '../routeTable';
import { aboutRoutes, type AboutRouteParams } from './about';
import { almanacRoutes, type AlmanacRouteParams } from './almanac';
import { chartRoutes, type ChartRouteParams } from './chart';
import { compassRoutes, type CompassRouteParams } from './compass';
import { fortuneRoutes, type FortuneRouteParams } from './fortune';
import { ichingRoutes, type IchingRouteParams } from './iching';
import { learnRoutes, type LearnRouteParams } from './learn';
import { meRoutes, type MeRouteParams } from './me';
import { namesRoutes, type NamesRouteParams } from './names';
import { pointsRoutes, type PointsRouteParams } from './points';
import { profileRoutes, type ProfileRouteParams } from './profile';
import { readingsRoutes, type ReadingsRouteParams } from './readings';
import { reportsRoutes, type ReportsRouteParams } from './reports';

export type AppRouteParams = AboutRouteParams &
  AlmanacRouteParams &
  ChartRouteParams &
  CompassRouteParams &
  FortuneRouteParams &
  IchingRouteParams &
  LearnRouteParams &
  MeRouteParams &
  NamesRouteParams &
  PointsRouteParams &
  ProfileRouteParams &
  ReadingsRouteParams &
  ReportsRouteParams;

export const APP_ROUTES: RouteTable<AppRouteParams> = {
  ...aboutRoutes,
  ...almanacRoutes,
  ...chartRoutes,
  ...compassRoutes,
  ...fortuneRoutes,
  ...ichingRoutes,
  ...learnRoutes,
  ...meRoutes,
  ...namesRoutes,
  ...pointsRoutes,
  ...profileRoutes,
  ...readingsRoutes,
  ...reportsRoutes,
};
