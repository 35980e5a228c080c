/** Writes src/data/kangxi.json: the strokes, radical, structure, reading and forms of name characters. */
import { getPageIndex, STRUCTURES, type KangxiTable } from '../../src/data/kangxiTable';
import { listForms } from './kangxi/forms';
import { getReading } from './kangxi/readings';
import { countStrokes } from './kangxi/strokes';
import { getStructure } from './kangxi/structures';
import { createSurnameTable } from './kangxi/surnames';
import { readRadicals, readUnihanField } from './kangxi/unihan';
import { writeTable } from './writeTable';

const FIRST_UNIFIED_IDEOGRAPH = 0x4e00;
const LAST_UNIFIED_IDEOGRAPH = 0x9fff;

/** The CJK Unified Ideographs block, and the standard characters of mainland China and Hong Kong. */
function listSupportedCharacters(): string[] {
  return [
    ...Array.from({ length: LAST_UNIFIED_IDEOGRAPH - FIRST_UNIFIED_IDEOGRAPH + 1 }, (_, offset) =>
      String.fromCodePoint(FIRST_UNIFIED_IDEOGRAPH + offset),
    ),
    ...readUnihanField('OtherMappings', 'kTGH').keys(),
    ...readUnihanField('IRGSources', 'kIRG_HSource').keys(),
  ];
}

function formatRecord(form: string): string {
  const { radicalNumber, strokeCount } = countStrokes(form);
  const structure = getStructure(form);
  const structureIndex = structure ? STRUCTURES.indexOf(structure) : '';
  return `${[form, radicalNumber, strokeCount, structureIndex, getReading(form)].join()};`;
}

const formLists = listSupportedCharacters().map(character => ({
  character,
  forms: listForms(character),
}));

const pages: KangxiTable['pages'] = {};
for (const form of new Set(formLists.flatMap(({ forms }) => forms))) {
  const pageIndex = getPageIndex(form);
  pages[pageIndex] = (pages[pageIndex] ?? '') + formatRecord(form);
}

writeTable('kangxi.json', {
  radicals: readRadicals().join(''),
  pages,
  forms: Object.fromEntries(
    formLists
      .map(({ character, forms }) => [character, forms.join('')])
      .filter(([character, forms]) => forms !== character),
  ),
  surnames: createSurnameTable(),
} satisfies KangxiTable);
