import { STEM_COUNT } from './stemsAndBranches';

/** Two per element role, in the order of ELEMENT_ROLES: same polarity, then opposite polarity. */
const TEN_GODS = [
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
  const dayPolarity = dayMaster % 2;
  const stemPolarity = stem % 2;
  // The yang stems of the two elements are two apart for each step of the generating order.
  const roleOffset = (stem - stemPolarity - (dayMaster - dayPolarity) + STEM_COUNT) % STEM_COUNT;
  return TEN_GODS[roleOffset + (dayPolarity === stemPolarity ? 0 : 1)];
}
