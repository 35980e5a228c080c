/** The four stars of a palace in reading order, with the colour that identifies each. */
export const STAR_ROLES = [
  { key: 'mountainStar', termId: 'concept.mountain_star', color: 'earth', isMain: true },
  { key: 'waterStar', termId: 'concept.water_star', color: 'water', isMain: true },
  { key: 'baseStar', termId: 'concept.base_star', color: 'onSurfaceVariant', isMain: false },
  { key: 'annualStar', termId: 'concept.annual_star', color: 'primary', isMain: false },
] as const;
