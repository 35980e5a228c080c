import { FortuneDayScreen, type FortuneDayParams } from '../../screens/fortune/FortuneDayScreen';
import {
  FortuneMonthScreen,
  type FortuneMonthParams,
} from '../../screens/fortune/FortuneMonthScreen';
import { FortuneScreen } from '../../screens/fortune/FortuneScreen';
import { FortuneYearScreen, type FortuneYearParams } from '../../screens/fortune/FortuneYearScreen';
import {
  YearComparisonScreen,
  type YearComparisonParams,
} from '../../screens/fortune/YearComparisonScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import type { RouteTable } from '../routeTable';

export type FortuneRouteParams = {
  Home: undefined;
  Fortune: undefined;
  FortuneDay: FortuneDayParams;
  FortuneMonth: FortuneMonthParams;
  FortuneYear: FortuneYearParams;
  YearComparison: YearComparisonParams;
};

export const fortuneRoutes: RouteTable<FortuneRouteParams> = {
  Home: () => HomeScreen,
  Fortune: () => FortuneScreen,
  FortuneDay: () => FortuneDayScreen,
  FortuneMonth: () => FortuneMonthScreen,
  FortuneYear: () => FortuneYearScreen,
  YearComparison: () => YearComparisonScreen,
};
