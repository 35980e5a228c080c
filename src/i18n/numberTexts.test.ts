import english from './locales/en/names.json';
import chinese from './locales/zh-Hans/names.json';

const NUMBERS = Array.from({ length: 81 }, (_, index) => index + 1);

describe.each([
  ['English', english],
  ['Chinese', chinese],
])('in %s', (_, { numbers }) => {
  test.each(['title', 'meaning'])('each of the 81 numbers has its own %s', field => {
    const texts = NUMBERS.map(number => numbers[number][field]).filter(Boolean);

    expect(new Set(texts).size).toBe(81);
  });
});
