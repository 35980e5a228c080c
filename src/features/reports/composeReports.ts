import { listSolarMonths } from '../calendar';
import type { Chart } from '../chart';
import { AREAS, computeMonthlyFortune, computeYearlyFortune } from '../fortune';
import { composeAreaSection, composeThemeSection } from './annualSections';
import { adaptSectionToChild } from './childReports';
import { composeNatalSections } from './natalSections';
import { composeCycleSection, composeMonthSection } from './periodSections';
import type { ReportOptions, ReportSection } from './types';

export function composeNatalReport(
  chart: Chart,
  { isChild }: Pick<ReportOptions, 'isChild'>,
): ReportSection[] {
  const sections = [...composeNatalSections(chart, isChild), composeCycleSection(chart)];
  return isChild ? sections.map(adaptSectionToChild) : sections;
}

/** Composes the report of the year that starts at Lichun of solarYear. */
export function composeAnnualReport(
  chart: Chart,
  solarYear: number,
  { loveStar, isChild }: ReportOptions,
): ReportSection[] {
  const fortunes = {
    year: computeYearlyFortune(chart, solarYear, loveStar),
    months: listSolarMonths(solarYear).map(month => computeMonthlyFortune(chart, month, loveStar)),
  };
  const sections = [
    composeThemeSection(fortunes),
    ...AREAS.map(area => composeAreaSection(chart, fortunes, area)),
    composeMonthSection(chart, fortunes.months),
  ];
  return isChild ? sections.map(adaptSectionToChild) : sections;
}
