/** Writes src/data/zodiacArtwork.json: one SVG document for each zodiac animal, from Noto Emoji. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons as iconSet } from '@iconify-json/noto';

const OUTPUT_PATH = path.join(__dirname, '../../src/data/zodiacArtwork.json');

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

function buildSvgDocument(iconName: string): string {
  const viewBox = `0 0 ${iconSet.width} ${iconSet.height}`;
  return `<svg viewBox="${viewBox}">${iconSet.icons[iconName].body}</svg>`;
}

const documentsByName = Object.fromEntries(ICON_NAMES.map(name => [name, buildSvgDocument(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(documentsByName, null, 2)}\n`);
