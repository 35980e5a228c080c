import type { Area, Factor, Fortune, ScoreKind } from './types';

export function mapAreas<Value>(getValue: (area: Area) => Value): Record<Area, Value> {
  return {
    love: getValue('love'),
    career: getValue('career'),
    wealth: getValue('wealth'),
    health: getValue('health'),
    social: getValue('social'),
  };
}

export function getScore(fortune: Fortune, scoreKind: ScoreKind): number {
  return scoreKind === 'total' ? fortune.total : fortune.areaScores[scoreKind];
}

export function getFactors(fortune: Fortune, scoreKind: ScoreKind): Factor[] {
  return scoreKind === 'total' ? fortune.factors : fortune.areaFactors[scoreKind];
}

/** Returns, for each area, the first of the fortunes with the highest score in that area. */
export function findBestByArea<Period extends Fortune>(fortunes: Period[]): Record<Area, Period> {
  return mapAreas(area =>
    fortunes.reduce((best, fortune) =>
      fortune.areaScores[area] > best.areaScores[area] ? fortune : best,
    ),
  );
}
