import { CastingHistoryScreen } from '../../screens/iching/CastingHistoryScreen';
import { CastingResultScreen } from '../../screens/iching/CastingResultScreen';
import { HexagramDetailScreen } from '../../screens/iching/HexagramDetailScreen';
import { HexagramsScreen } from '../../screens/iching/HexagramsScreen';
import { IChingScreen } from '../../screens/iching/IChingScreen';
import type { RouteTable } from '../routeTable';

export type IchingRouteParams = {
  IChing: undefined;
  CastingResult: { castingId: string };
  CastingHistory: undefined;
  Hexagrams: undefined;
  HexagramDetail: { hexagramNumber: number };
};

export const ichingRoutes: RouteTable<IchingRouteParams> = {
  IChing: () => IChingScreen,
  CastingResult: () => CastingResultScreen,
  CastingHistory: () => CastingHistoryScreen,
  Hexagrams: () => HexagramsScreen,
  HexagramDetail: () => HexagramDetailScreen,
};
