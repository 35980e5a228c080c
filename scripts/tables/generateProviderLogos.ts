/** Writes src/data/providerLogos.json: the logos of the sign-in buttons, as SVG documents. */
import { icons as iconSet } from '@iconify-json/logos';
import { buildSvgDocument } from './buildSvgDocument';
import { writeTable } from './writeTable';

writeTable('providerLogos.json', {
  apple: buildSvgDocument(iconSet, 'apple'),
  google: buildSvgDocument(iconSet, 'google-icon'),
});
