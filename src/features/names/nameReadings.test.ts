import { analyzeName, createNameReading, getReadingName, replaceCountedForm } from '.';

test('a reading restores the split and the counted forms', () => {
  const name = { surname: '欧', givenName: '阳发', countedForms: '歐陽髮' };

  expect(getReadingName(createNameReading(name, 0))).toEqual(name);
});

test('a reading without surnameLength uses the detected surname', () => {
  expect(getReadingName({ input: '司马光' }).surname).toBe('司马');
});

test('replacing one counted form keeps the other selections', () => {
  const analysis = analyzeName({ surname: '钟', givenName: '发', countedForms: '鐘發' });

  expect(replaceCountedForm(analysis, 1, '髮')).toBe('鐘髮');
});
