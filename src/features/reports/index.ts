export { isChildOnDate } from './childReports';
export { composeAnnualReport, composeNatalReport } from './composeReports';
export { listReportSubjects } from './listReportSubjects';
export type { Paragraph, ParagraphValue, ReportPeriod, ReportSection } from './types';
