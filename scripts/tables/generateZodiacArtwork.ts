/** Writes src/data/zodiacArtwork.json: one SVG document for each zodiac animal, from Noto Emoji. */
import { icons as iconSet } from '@iconify-json/noto';
import { buildSvgDocument } from './buildSvgDocument';
import { writeTable } from './writeTable';

const ICON_NAMES = [
  'rat',
  'ox',
  'tiger',
  'rabbit',
  'dragon',
  'snake',
  'horse',
  'goat',
  'monkey',
  'rooster',
  'dog',
  'pig',
  'water-buffalo',
  'cat',
  'ewe',
  'boar',
];

writeTable(
  'zodiacArtwork.json',
  Object.fromEntries(ICON_NAMES.map(name => [name, buildSvgDocument(iconSet, name)])),
);
