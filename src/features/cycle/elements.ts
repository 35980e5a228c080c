import { wrapIndex } from './arithmetic';

/** In generating order: each element generates the next and controls the one after that. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

/** What an element is to a reference element, by their distance in the generating order. */
export const ELEMENT_ROLES = ['companion', 'output', 'wealth', 'officer', 'resource'] as const;
export type ElementRole = (typeof ELEMENT_ROLES)[number];

/** To Wood, Wood is companion, Fire output, Earth wealth, Metal officer and Water resource. */
export function getElementRole(reference: Element, element: Element): ElementRole {
  const distance = ELEMENTS.indexOf(element) - ELEMENTS.indexOf(reference);
  return ELEMENT_ROLES[wrapIndex(distance, ELEMENTS.length)];
}

/** The inverse of getElementRole: the officer of Wood is Metal. */
export function getRoleElement(reference: Element, role: ElementRole): Element {
  return ELEMENTS[(ELEMENTS.indexOf(reference) + ELEMENT_ROLES.indexOf(role)) % ELEMENTS.length];
}
