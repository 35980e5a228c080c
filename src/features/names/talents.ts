import { getElementRole, type Element, type ElementRole } from '../cycle';
import { getNumberElement } from './grids';
import type { Grids } from './types';

const TALENT_KEYS = ['heaven', 'person', 'earth'] as const;

/** Indexed by the number of adjacent pairs in which one element controls the other. */
const FLOWS = ['flowing', 'mixed', 'contrasting'] as const;

export type ThreeTalents = {
  elements: Record<(typeof TALENT_KEYS)[number], Element>;
  /** What the Heaven and Earth elements are to the Person element. */
  heavenRole: ElementRole;
  earthRole: ElementRole;
  flow: (typeof FLOWS)[number];
};

function isControllingRole(role: ElementRole): boolean {
  return role === 'wealth' || role === 'officer';
}

export function getThreeTalents(grids: Grids): ThreeTalents {
  const [heaven, person, earth] = TALENT_KEYS.map(key => getNumberElement(grids[key]));
  const heavenRole = getElementRole(person, heaven);
  const earthRole = getElementRole(person, earth);
  return {
    elements: { heaven, person, earth },
    heavenRole,
    earthRole,
    flow: FLOWS[[heavenRole, earthRole].filter(isControllingRole).length],
  };
}
