import type { Element } from '../cycle';
import { getNumberElement } from './grids';
import type { NameAnalysis } from './types';

export type ElementNeeds = { favorableElements: Element[]; unfavorableElements: Element[] };

type Standing = 'favorable' | 'neutral' | 'unfavorable';

export type ElementFit = {
  /** character is the typed character whose radical gives the element, or null for the Person grid. */
  sources: { character: string | null; element: Element; standing: Standing }[];
  verdict: 'supportive' | 'mixed' | 'absent';
};

function getStanding(element: Element, needs: ElementNeeds): Standing {
  if (needs.favorableElements.includes(element)) {
    return 'favorable';
  }
  return needs.unfavorableElements.includes(element) ? 'unfavorable' : 'neutral';
}

function getVerdict(standings: Standing[]): ElementFit['verdict'] {
  if (!standings.includes('favorable')) {
    return 'absent';
  }
  return standings.includes('unfavorable') ? 'mixed' : 'supportive';
}

/** Compares the Person grid and the given name's radicals with a chart. A surname is not chosen. */
export function computeElementFit(analysis: NameAnalysis, needs: ElementNeeds): ElementFit {
  const { characters, surnameLength, grids } = analysis;
  const gridSources = grids ? [{ character: null, element: getNumberElement(grids.person) }] : [];
  const radicalSources = characters
    .slice(surnameLength)
    .flatMap(({ typed, element }) => (element ? [{ character: typed, element }] : []));
  const sources = [...gridSources, ...radicalSources].map(source => ({
    ...source,
    standing: getStanding(source.element, needs),
  }));
  return { sources, verdict: getVerdict(sources.map(source => source.standing)) };
}
