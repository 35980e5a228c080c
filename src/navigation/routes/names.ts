import { NameAnalysisScreen } from '../../screens/names/NameAnalysisScreen';
import { NameComparisonScreen } from '../../screens/names/NameComparisonScreen';
import type { RouteTable } from '../routeTable';

export type NamesRouteParams = {
  NameAnalysis: { readingId?: string } | undefined;
  NameComparison: { readingId: string; profileId?: string } | undefined;
};

export const namesRoutes: RouteTable<NamesRouteParams> = {
  NameAnalysis: () => NameAnalysisScreen,
  NameComparison: () => NameComparisonScreen,
};
