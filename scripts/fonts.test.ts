import path from 'node:path';
import { openSync } from 'fontkit';
import traditionalGlyphs from '../src/data/traditionalGlyphs.json';
import { LANGUAGES } from '../src/i18n/languages';
import { fontFamilies, getScript } from '../src/theme/typography';
import { NAMESPACES, readMessages } from '../test/support/locales';
import { listSerifGlyphs, PINYIN_CHARACTERS } from './listSerifGlyphs';

function findMissingCharacters(fontFamily, characters) {
  const font = openSync(path.join(__dirname, `../src/assets/fonts/${fontFamily}.ttf`));
  return [...new Set(characters)].filter(
    character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

test('the serif subset has every glyph of the classical text and the terms', () => {
  const glyphs = listSerifGlyphs();

  expect(glyphs).toEqual(expect.arrayContaining([...'潜龙勿用甲子']));
  expect(findMissingCharacters(fontFamilies.glyph, glyphs)).toEqual([]);
});

test('the serif subset has every traditional form', () => {
  expect(findMissingCharacters(fontFamilies.glyph, Object.values(traditionalGlyphs))).toEqual([]);
});

test('the serif subset has every pinyin letter', () => {
  expect(findMissingCharacters(fontFamilies.glyph, PINYIN_CHARACTERS)).toEqual([]);
});

test.each(LANGUAGES.filter(language => !getScript(language).usesSystemFont))(
  'the text font has every Latin and Cyrillic letter of locale %s',
  language => {
    const text = NAMESPACES.flatMap(namespace =>
      Object.values(readMessages(language, namespace)),
    ).join('');
    const letters = (text + text.toUpperCase()).match(
      /[\p{Script=Latin}\p{Script=Cyrillic}\p{Mark}]/gu,
    );

    expect(findMissingCharacters(fontFamilies['500'], letters)).toEqual([]);
  },
);
