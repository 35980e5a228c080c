import { ELEMENT_ROLES, getElementRole } from './elements';
import { getStemElement, isYang } from './stemsAndBranches';

/** Two per element role, in the order of ELEMENT_ROLES: same polarity, then opposite polarity. */
export const TEN_GODS = [
  'friend',
  'rob_wealth',
  'eating_god',
  'hurting_officer',
  'indirect_wealth',
  'direct_wealth',
  'seven_killings',
  'direct_officer',
  'indirect_resource',
  'direct_resource',
] as const;
export type TenGod = (typeof TEN_GODS)[number];

/** Returns what stem is to dayMaster: 辛 (yin Metal) is the Direct Officer of 甲 (yang Wood). */
export function getTenGod(dayMaster: number, stem: number): TenGod {
  const role = getElementRole(getStemElement(dayMaster), getStemElement(stem));
  const polarityOffset = isYang(dayMaster) === isYang(stem) ? 0 : 1;
  return TEN_GODS[ELEMENT_ROLES.indexOf(role) * 2 + polarityOffset];
}
