import { ChartDetailScreen } from '../../screens/chart/ChartDetailScreen';
import { ChartScreen } from '../../screens/chart/ChartScreen';
import { CompatibilityScreen } from '../../screens/chart/CompatibilityScreen';
import { LuckTimelineScreen } from '../../screens/chart/LuckTimelineScreen';
import type { RouteTable } from '../routeTable';

export type ChartRouteParams = {
  Chart: { profileId?: string } | undefined;
  ChartDetail: { profileId: string };
  LuckTimeline: { profileId: string; cycleIndex?: number };
  /** profileId is the person to compare with the user. */
  Compatibility: { profileId?: string } | undefined;
};

export const chartRoutes: RouteTable<ChartRouteParams> = {
  Chart: () => ChartScreen,
  ChartDetail: () => ChartDetailScreen,
  LuckTimeline: () => LuckTimelineScreen,
  Compatibility: () => CompatibilityScreen,
};
