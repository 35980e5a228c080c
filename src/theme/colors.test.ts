import { darkColors, lightColors } from './colors';

const SURFACES = ['surface', 'surfaceBright', 'surfaceContainer'];
const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'secondary', 'error'];
const ELEMENT_ROLES = ['wood', 'fire', 'earth', 'metal', 'water'];
const TEXT_PAIRS = [
  ...SURFACES.flatMap(surface => [...TEXT_ROLES, ...ELEMENT_ROLES].map(role => [role, surface])),
  ...['Primary', 'Secondary', 'Error'].flatMap(role => [
    [`on${role}`, role.toLowerCase()],
    [`on${role}Container`, `${role.toLowerCase()}Container`],
  ]),
  ['onInverseSurface', 'inverseSurface'],
  ['onSecondaryFixed', 'secondaryFixed'],
  ['onHeroVariant', 'heroEnd'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text pair of the %s scheme has a contrast ratio of at least 4.5', (_scheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    pair => getContrastRatio(pair.map(role => colors[role])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
