import type { ReportSubject } from '../../features/points';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { ReportsScreen, type ReportsParams } from '../../screens/reports/ReportsScreen';
import type { RouteTable } from '../routeTable';

export type ReportsRouteParams = {
  Reports: ReportsParams;
  Report: ReportSubject;
};

export const reportsRoutes: RouteTable<ReportsRouteParams> = {
  Reports: () => ReportsScreen,
  Report: () => ReportScreen,
};
