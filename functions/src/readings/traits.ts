/** The 20th, 50th and 80th percentiles of a ratio in the reference photos. */
export type Quantiles = { p20: number; p50: number; p80: number };

type TraitLevel = 'low' | 'typical' | 'high';

export type Trait<Name extends string> = { name: Name; ratio: number; level: TraitLevel };

/** Returns the position of ratio on a scale where p20 is -1, p50 is 0 and p80 is 1. */
export function getDeviation(ratio: number, { p20, p50, p80 }: Quantiles): number {
  return (ratio - p50) / (ratio < p50 ? p50 - p20 : p80 - p50);
}

function classifyRatio(ratio: number, { p20, p80 }: Quantiles): TraitLevel {
  if (ratio < p20) {
    return 'low';
  }
  return ratio > p80 ? 'high' : 'typical';
}

export function classifyTraits<Name extends string>(
  names: readonly Name[],
  ratios: Record<NoInfer<Name>, number>,
  quantiles: Record<NoInfer<Name>, Quantiles>,
): Trait<Name>[] {
  return names.map(name => ({
    name,
    ratio: ratios[name],
    level: classifyRatio(ratios[name], quantiles[name]),
  }));
}
