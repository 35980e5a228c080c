import { findSolarMonth, formatDateTime } from '../calendar';
import { resolveBirthMoment } from './birthMoment';
import { analyzeElements } from './elementAnalysis';
import { getKuaNumber } from './kua';
import { computeLuck } from './luckCycles';
import { getLuckyItems } from './luckyItems';
import { annotatePillar, getLocalMs, getNatalPillars } from './natalPillars';
import type { BirthInput, Chart, ChartPillar } from './types';

/** Computes the Four Pillars chart of a birth from 1900 to 2100. Throws a RangeError on bad input. */
export function computeChart(birth: BirthInput): Chart {
  const moment = resolveBirthMoment(birth);
  const month = findSolarMonth(moment.instantMs);
  const natalPillars = getNatalPillars(birth, month, getLocalMs(birth, moment));
  const [, , dayPillar] = natalPillars;
  const pillars = natalPillars.map((pillar): ChartPillar => {
    const annotated = annotatePillar(dayPillar.stem, pillar);
    return pillar === dayPillar ? { ...annotated, tenGod: 'day_master' } : annotated;
  });
  const analysis = analyzeElements(natalPillars);

  return {
    gender: birth.gender,
    pillars,
    dayMaster: dayPillar.stem,
    isApproximate: !birth.birthTime,
    utcOffsetMin: moment.utcOffsetMin,
    trueSolarTime: birth.birthTime ? formatDateTime(moment.solarMs) : null,
    solarYear: month.solarYear,
    kuaNumber: getKuaNumber(month.solarYear, birth.gender),
    ...analysis,
    ...getLuckyItems(analysis.favorableElements),
    ...computeLuck(birth.gender, moment, month),
  };
}
