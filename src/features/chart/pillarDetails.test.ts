import fc from 'fast-check';
import { Solar } from 'lunar-javascript';

import { birthArbitrary, createBirth } from '../../../test/support/births';
import { BRANCH_GLYPHS, formatPillar, STEM_GLYPHS } from '../cycle';
import { getTermGlyph, getTermId } from '../glossary';
import { computeChart, listPillarDetails } from '.';

function formatDetail({ pillar, hiddenTenGods, naYin, lifeStageIndex, voidBranches }) {
  return {
    pillar: formatPillar(pillar),
    hiddenStems: pillar.hiddenStems.map(stem => STEM_GLYPHS[stem]),
    tenGod: pillar.tenGod === 'day_master' ? '日主' : getTermGlyph(`tenGod.${pillar.tenGod}`),
    hiddenTenGods: hiddenTenGods.map(tenGod => getTermGlyph(`tenGod.${tenGod}`)),
    naYin: naYin.glyphs,
    lifeStage: getTermGlyph(getTermId('lifeStage', lifeStageIndex)),
    voidBranches: voidBranches.map(branch => BRANCH_GLYPHS[branch]).join(''),
  };
}

function listReferenceDetails({ birthDate, birthTime, dayBoundary }) {
  const fields = `${birthDate}-${birthTime}`.split(/[-:]/).map(Number);
  const reference = Solar.fromYmdHms(...fields, 0)
    .getLunar()
    .getEightChar();
  reference.setSect(dayBoundary === 'zi_start' ? 1 : 2);
  return ['Year', 'Month', 'Day', 'Time'].map(name => ({
    pillar: reference[`get${name}`](),
    hiddenStems: reference[`get${name}HideGan`](),
    tenGod: reference[`get${name}ShiShenGan`](),
    hiddenTenGods: reference[`get${name}ShiShenZhi`](),
    naYin: reference[`get${name}NaYin`](),
    lifeStage: reference[`get${name}DiShi`](),
    voidBranches: reference[`get${name}XunKong`](),
  }));
}

test('pillar details agree with lunar-javascript for clock times in UTC+8', () => {
  fc.assert(
    fc.property(birthArbitrary, birth => {
      const chart = computeChart({ ...birth, utcOffsetMin: 480, timeBasis: 'clock' });

      expect(listPillarDetails(chart).map(formatDetail)).toEqual(listReferenceDetails(birth));
    }),
    { seed: 1, numRuns: 1000, unbiased: true },
  );
});

test('a pillar is void when its branch is absent from the ten-day cycle of the day', () => {
  // The cycle of 辛亥 lacks 寅 and 卯, and 07:00 is a 卯 hour by the sun.
  const details = listPillarDetails(computeChart(createBirth({ birthTime: '07:00' })));

  expect(details.map(detail => detail.isVoid)).toEqual([false, false, false, true]);
});

test('each pillar has the Na Yin of its pair in the sixty-cycle', () => {
  const details = listPillarDetails(computeChart(createBirth()));

  expect(details.map(detail => detail.naYin.glyphs)).toEqual([
    '路旁土',
    '杨柳木',
    '钗钏金',
    '长流水',
  ]);
});
