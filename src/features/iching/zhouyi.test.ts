import { getHexagram, getZhouyiText, HEXAGRAM_NUMBERS } from '.';

test.each(['traditional', 'simplified'] as const)(
  'every judgement, image and line has its own %s text',
  script => {
    const texts = HEXAGRAM_NUMBERS.map(number => getZhouyiText(number, script));

    expect(new Set(texts.map(text => text.judgement)).size).toBe(64);
    expect(new Set(texts.map(text => text.image)).size).toBe(64);
    expect(new Set(texts.flatMap(text => text.lines)).size).toBe(386);
  },
);

test('each line statement is labelled with the position and polarity of its line', () => {
  const labelPatterns = ['初_：', '_二：', '_三：', '_四：', '_五：', '上_：'];
  const expectedLabels = HEXAGRAM_NUMBERS.map(number =>
    getHexagram(number).lines.map((line, index) =>
      labelPatterns[index].replace('_', line === 'yang' ? '九' : '六'),
    ),
  );

  const labels = HEXAGRAM_NUMBERS.map(number =>
    getZhouyiText(number, 'traditional')
      .lines.slice(0, 6)
      .map(line => line.slice(0, 3)),
  );

  expect(labels).toEqual(expectedLabels);
});

test('the errata replace the line that the source copies from the previous hexagram', () => {
  expect(getZhouyiText(14, 'simplified').lines[1]).toBe('九二：大车以载，有攸往，无咎。');
});

test('simplification keeps 乾 where it is read qián', () => {
  expect(getZhouyiText(1, 'simplified').lines[2]).toContain('终日乾乾');
});

test('simplification converts 乾 where it means dried', () => {
  expect(getZhouyiText(21, 'simplified').lines[4]).toContain('噬干肉');
});
