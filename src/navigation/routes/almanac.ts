import { AlmanacDayScreen, type AlmanacDayParams } from '../../screens/almanac/AlmanacDayScreen';
import { AlmanacScreen } from '../../screens/almanac/AlmanacScreen';
import { DateResultsScreen } from '../../screens/almanac/DateResultsScreen';
import { DateSearchScreen, type DateSearchParams } from '../../screens/almanac/DateSearchScreen';
import type { SearchDraft } from '../../screens/almanac/searchDraft';
import type { RouteTable } from '../routeTable';

export type AlmanacRouteParams = {
  Almanac: undefined;
  AlmanacDay: AlmanacDayParams;
  DateSearch: DateSearchParams;
  DateResults: SearchDraft;
};

export const almanacRoutes: RouteTable<AlmanacRouteParams> = {
  Almanac: () => AlmanacScreen,
  AlmanacDay: () => AlmanacDayScreen,
  DateSearch: () => DateSearchScreen,
  DateResults: () => DateResultsScreen,
};
