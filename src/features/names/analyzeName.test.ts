import { readFileSync } from 'node:fs';
import path from 'node:path';
import { analyzeName } from '.';

const VECTORS = readFileSync(path.join(__dirname, '../../../test/vectors/kangxi.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(row => row.split('\t'));

function describeSurname(surname) {
  return analyzeName({ surname, givenName: '明' }).characters.slice(0, -1);
}

function describeGivenCharacter(givenName) {
  return analyzeName({ surname: '李', givenName }).characters[1];
}

test.each(VECTORS)(
  '%s as a %s counts as %s with %s strokes and reads %s',
  (typed, role, traditional, strokeCount, pinyin) => {
    const character =
      role === 'surname' ? describeSurname(typed)[0] : describeGivenCharacter(typed);

    expect(character).toMatchObject({ traditional, strokeCount: Number(strokeCount), pinyin });
  },
);

test('the simplified surname 郑 is counted as 鄭', () => {
  const { characters, grids } = analyzeName({ surname: '郑', givenName: '明' });

  expect(characters[0]).toMatchObject({ traditional: '鄭', strokeCount: 19 });
  expect(grids.heaven).toBe(20);
});

test('陈沐涵 is counted with its radicals in full form', () => {
  const { characters, grids } = analyzeName({ surname: '陈', givenName: '沐涵' });

  expect(characters.map(character => character.strokeCount)).toEqual([16, 8, 12]);
  expect(grids).toEqual({ heaven: 17, person: 24, earth: 20, outer: 13, total: 36 });
});

test('王 has one stroke fewer than its radical', () => {
  expect(describeSurname('王')[0]).toMatchObject({ radical: '玉', strokeCount: 4 });
});

test('a name-table count overrides Unihan', () => {
  expect(describeGivenCharacter('梦').strokeCount).toBe(16);
});

test('every CJK unified ideograph has a stroke count and a radical', () => {
  const ideographs = Array.from({ length: 0x5200 }, (_, offset) =>
    String.fromCodePoint(0x4e00 + offset),
  );

  const { characters } = analyzeName({ surname: '', givenName: ideographs.join('') });

  expect(characters.filter(({ strokeCount, radical }) => !(strokeCount > 0 && radical))).toEqual(
    [],
  );
});

describe('surnames', () => {
  test.each([
    ['尉迟', '尉遲', 'yù chí'],
    ['尉遲', '尉遲', 'yù chí'],
    ['长孫', '長孫', 'zhǎng sūn'],
    ['万俟', '万俟', 'mò qí'],
    ['澹台', '澹臺', 'tán tái'],
    ['百里', '百里', 'bǎi lǐ'],
    ['單', '單', 'shàn'],
    ['曾范', '曾范', 'zēng fàn'],
  ])('%s counts as %s and reads %s', (surname, expectedForms, expectedPinyin) => {
    const characters = describeSurname(surname);

    expect(characters.map(character => character.traditional).join('')).toBe(expectedForms);
    expect(characters.map(character => character.pinyin).join(' ')).toBe(expectedPinyin);
  });

  test.each([...'于余范干涂游岳郁朴占后咸台种云'])('%s is not converted', surname => {
    expect(describeSurname(surname)[0].traditional).toBe(surname);
  });

  test('a surname form does not apply to a given name', () => {
    expect(describeGivenCharacter('云').traditional).toBe('雲');
  });
});

describe('given names', () => {
  test.each([
    ['乐', 'lè'],
    ['子', 'zǐ'],
    ['长', 'cháng'],
    ['卓', 'zhuó'],
    ['缜', 'zhěn'],
    ['縝', 'zhěn'],
  ])('%s reads %s', (character, expectedPinyin) => {
    expect(describeGivenCharacter(character).pinyin).toBe(expectedPinyin);
  });

  test.each([...'郁采樑'])('%s is not replaced with another word', character => {
    expect(describeGivenCharacter(character).traditional).toBe(character);
  });

  test.each([
    ['文', 'single'],
    ['明', 'left_right'],
    ['慧', 'top_bottom'],
    ['国', 'enclosed'],
    ['远', 'partly_enclosed'],
    ['鑫', 'triple'],
  ])('%s has the structure %s', (character, expectedStructure) => {
    expect(describeGivenCharacter(character).structure).toBe(expectedStructure);
  });

  test.each([
    ['芳', '艸', 'wood'],
    ['煜', '火', 'fire'],
    ['峰', '山', 'earth'],
    ['铭', '金', 'metal'],
    ['涵', '水', 'water'],
    ['慧', '心', null],
  ])('%s has the radical %s and the element %s', (character, radical, element) => {
    expect(describeGivenCharacter(character)).toMatchObject({ radical, element });
  });
});

describe('counted forms', () => {
  test('a simplified character lists each of its traditional forms', () => {
    expect(describeGivenCharacter('发').forms).toEqual([
      { traditional: '發', strokeCount: 12 },
      { traditional: '髮', strokeCount: 15 },
    ]);
  });

  test('a form that exists only in simplified script is not offered', () => {
    expect(describeSurname('刘')[0].forms).toEqual([{ traditional: '劉', strokeCount: 15 }]);
  });

  test('the selected forms are counted', () => {
    expect(analyzeName({ surname: '钟', givenName: '发', countedForms: '鐘髮' }).grids.total).toBe(
      35,
    );
  });

  test('a selected form of another character is ignored', () => {
    expect(analyzeName({ surname: '钟', givenName: '发', countedForms: '一二' }).grids.total).toBe(
      29,
    );
  });
});

describe('unusual input', () => {
  test('a standard character outside the BMP is counted', () => {
    expect(describeGivenCharacter('\u{2C029}')).toMatchObject({
      traditional: '暐',
      strokeCount: 13,
    });
  });

  test.each(['\u{2A6A5}', 'A', '1', ',', '😀'])(
    '%s is one unknown character and gives no grids',
    givenName => {
      const { characters, grids } = analyzeName({ surname: '李', givenName });

      expect(characters.slice(1)).toMatchObject([
        { traditional: givenName, strokeCount: null, pinyin: null },
      ]);
      expect(grids).toBeNull();
    },
  );

  test.each([
    { surname: '', givenName: '明' },
    { surname: '李', givenName: ' ' },
    { surname: 'constructor', givenName: '明' },
  ])('%j gives no grids', name => {
    expect(analyzeName(name).grids).toBeNull();
  });

  test('spaces are ignored', () => {
    expect(analyzeName({ surname: ' 陈', givenName: '沐\u3000涵 ' })).toEqual(
      analyzeName({ surname: '陈', givenName: '沐涵' }),
    );
  });
});

test.each([
  ['沢', '澤', 17],
  ['広', '廣', 15],
  ['桜', '櫻', 21],
])('the Japanese form %s is counted as %s', (typed, traditional, strokeCount) => {
  expect(describeGivenCharacter(typed)).toMatchObject({ traditional, strokeCount });
});

test('冲 is counted as 沖, its form in names', () => {
  expect(describeGivenCharacter('冲').traditional).toBe('沖');
});
