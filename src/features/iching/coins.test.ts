import { getCoinFaces, getLineValue, tossCoins } from '.';

test('the eight coin outcomes give old yin, young yang, young yin and old yang as 1:3:3:1', () => {
  const samples = [0.49, 0.5];
  const outcomes = samples.flatMap(first =>
    samples.flatMap(second => samples.map(third => [first, second, third])),
  );

  const lineValues = outcomes.map(outcome => getLineValue(tossCoins(() => outcome.shift()!)));

  expect(lineValues.sort()).toEqual([6, 7, 7, 7, 8, 8, 8, 9]);
});

test('heads count three and tails count two', () => {
  expect([0, 1, 2, 3].map(getCoinFaces).map(getLineValue)).toEqual([6, 7, 8, 9]);
});
