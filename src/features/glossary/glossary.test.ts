import { createI18n } from '../../i18n/createI18n';
import { convertToTraditionalGlyphs, createTermSearch } from '.';

const i18n = createI18n('en');
const searchTerms = createTermSearch(
  termId => i18n.t(`terms:${termId}.name`),
  termId => i18n.t(`terms:${termId}.definition`),
);

test('every term has a name and a definition', () => {
  const keys = searchTerms('').flatMap(id => [`terms:${id}.name`, `terms:${id}.definition`]);

  expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
});

test.each(['Hurting Officer', '  hurting   OFFICER ', '伤官', '傷官'])(
  'the query %p finds the Hurting Officer first',
  query => {
    expect(searchTerms(query)[0]).toBe('tenGod.hurting_officer');
  },
);

test('an exact name ranks above a partial one', () => {
  expect(searchTerms('wealth')[0]).toBe('role.wealth');
});

test('a word of a definition finds its term', () => {
  expect(searchTerms('pleiades')).toEqual(['mansion.hairy_head']);
});

test('terms convert to traditional characters', () => {
  expect(convertToTraditionalGlyphs('伤官 谷雨 农历 冲')).toBe('傷官 穀雨 農曆 沖');
});

test('characters that are traditional in these terms are not converted', () => {
  expect(convertToTraditionalGlyphs('天干 丑 斗 乾 天后')).toBe('天干 丑 斗 乾 天后');
});

test('后 converts in the one term where it means "descendants"', () => {
  expect(convertToTraditionalGlyphs('益后')).toBe('益後');
});
