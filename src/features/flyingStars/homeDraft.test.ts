import {
  convertHomeToDraft,
  createHomeDraft,
  parseBuildYear,
  resolveHomeDraft,
  toggleRoom,
} from './homeDraft';

const DRAFT = { ...createHomeDraft(), buildYearText: '2019', facingText: '172' };

test.each(['2019', ' 2019 ', '２０１９', '2019年'])('parses the build year %j', text => {
  expect(parseBuildYear(text)).toBe(2019);
});

test.each(['', '19', '0999', '2101', '2e3', '2019.5'])('rejects the build year %j', text => {
  expect(parseBuildYear(text)).toBeNull();
});

test('a measurement fills in the facing and its error', () => {
  const draft = createHomeDraft({ headingDegrees: 171.6, spreadDegrees: 0.8 });

  expect(draft).toMatchObject({ facingText: '171.6', headingErrorDegrees: 0.8 });
});

test('a draft with an invalid facing does not resolve', () => {
  expect(resolveHomeDraft({ ...DRAFT, facingText: '400' })).toBeNull();
});

test('the period follows the build year unless it is overridden', () => {
  expect(resolveHomeDraft(DRAFT)?.period).toBe(8);
  expect(resolveHomeDraft({ ...DRAFT, periodOverride: 9 })?.period).toBe(9);
});

test('the replacement chart is dropped for a facing that has none', () => {
  const home = resolveHomeDraft({ ...DRAFT, facingText: '180', usesReplacementChart: true });

  expect(home?.usesReplacementChart).toBe(false);
});

test('a saved home is unchanged by a round trip through a draft', () => {
  const home = {
    name: 'Flat',
    buildYear: 2024,
    period: 8,
    facingDegrees: 171.6,
    headingErrorDegrees: 0.8,
    usesReplacementChart: true,
    rooms: { study: 'NE' as const },
  };

  expect(resolveHomeDraft(convertHomeToDraft(home))).toEqual(home);
});

test('toggling a room in another palace moves it', () => {
  expect(toggleRoom({ study: 'N', kitchen: 'E' }, 'study', 'S')).toEqual({
    study: 'S',
    kitchen: 'E',
  });
});

test('toggling a room in its own palace unassigns it', () => {
  expect(toggleRoom({ study: 'N', kitchen: 'E' }, 'study', 'N')).toStrictEqual({ kitchen: 'E' });
});
