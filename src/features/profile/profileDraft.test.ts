import { createProfileDraft, switchCalendar, updateProfileDraft, validateProfileDraft } from '.';

const GEORGE_TOWN = {
  placeName: 'George Town',
  lat: 5.4112,
  lng: 100.3354,
  tzName: 'Asia/Kuala_Lumpur',
};
const BEIJING = { placeName: 'Beijing', lat: 39.9075, lng: 116.3972, tzName: 'Asia/Shanghai' };

function createDate(text, overrides = {}) {
  const [year, month, day] = text.split('-');
  return { calendar: 'gregorian', year, month, day, isLeapMonth: false, ...overrides };
}

function createDraft(overrides = {}) {
  return {
    ...createProfileDraft(),
    name: 'Mei',
    gender: 'female',
    date: createDate('1990-6-15'),
    timeText: '12:00',
    place: GEORGE_TOWN,
    ...overrides,
  };
}

function validateDraft(
  overrides = {},
  { isSelf = false, nowMs = Date.parse('2027-01-07T09:00Z') } = {},
) {
  return validateProfileDraft(createDraft(overrides), { today: '2027-01-07', nowMs, isSelf });
}

const FOLD_BIRTH = { place: BEIJING, date: createDate('1990-9-16'), timeText: '01:30' };

describe('validateProfileDraft', () => {
  test('builds the record with the resolved offset and true solar time', () => {
    expect(validateDraft({ name: '  Mei  Lin ' }).profile).toEqual({
      ...GEORGE_TOWN,
      name: 'Mei Lin',
      gender: 'female',
      birthDate: '1990-06-15',
      birthTime: '12:00',
      timeUnknown: false,
      utcOffsetMin: 480,
      utcOffsetOverrideMin: null,
      trueSolarTime: expect.stringMatching(/^1990-06-15T10:4[01]/),
    });
  });

  test('reports every missing field of an empty form', () => {
    expect(validateDraft(createProfileDraft()).errors).toEqual({
      name: 'name_required',
      gender: 'gender_required',
      date: 'date_incomplete',
      time: 'time_invalid',
      place: 'place_required',
    });
  });

  test('accepts a date that has begun at the birthplace but not on the device', () => {
    const nowMs = Date.parse('2027-01-07T23:00Z');

    const { profile } = validateDraft(
      { date: createDate('2027-1-8'), timeText: '06:00' },
      { nowMs },
    );

    expect(profile).toMatchObject({ birthDate: '2027-01-08' });
  });

  test('stores no time when it is unknown', () => {
    expect(validateDraft({ timeUnknown: true }).profile).toMatchObject({
      birthTime: null,
      trueSolarTime: null,
    });
  });

  test.each([
    ['90-6-15', 'date_incomplete'],
    ['1990-x-15', 'date_incomplete'],
    ['1990-2-30', 'date_impossible'],
    ['1900-2-29', 'date_impossible'],
    ['1990-13-1', 'date_impossible'],
    ['1899-12-31', 'date_too_early'],
    ['2027-1-8', 'date_future'],
    ['2533-1-1', 'date_future'],
  ])('rejects the date %s as %s', (text, error) => {
    expect(validateDraft({ date: createDate(text) })).toMatchObject({
      errors: { date: error },
      profile: null,
    });
  });

  test('reads a date in full-width digits', () => {
    expect(validateDraft({ date: createDate('１９９０-０６-１５') }).birthDate).toBe('1990-06-15');
  });

  test('accepts the account holder from the eighteenth birthday', () => {
    const errors = ['2009-1-7', '2009-1-8'].map(
      text => validateDraft({ date: createDate(text) }, { isSelf: true }).errors.date,
    );

    expect(errors).toEqual([undefined, 'date_under_age']);
  });

  test('accepts a saved person born today', () => {
    expect(validateDraft({ date: createDate('2027-1-7') }).profile).not.toBeNull();
  });

  test.each([
    ['a leap month', '2025-6-1', true, '2025-07-25'],
    ['the month before a leap month', '2025-6-1', false, '2025-06-25'],
    ['a month that is not repeated', '2025-7-1', true, '2025-08-23'],
    ['the first supported day', '1899-12-1', false, '1900-01-01'],
  ])('converts a lunar date in %s', (_kind, text, isLeapMonth, expected) => {
    expect(
      validateDraft({ date: createDate(text, { calendar: 'lunar', isLeapMonth }) }).birthDate,
    ).toBe(expected);
  });

  test('rejects the thirtieth day of a short lunar month', () => {
    const date = createDate('2025-6-30', { calendar: 'lunar', isLeapMonth: true });

    expect(validateDraft({ date }).errors.date).toBe('date_impossible');
  });

  test('gives typed coordinates the zone of the nearest city', () => {
    const { profile } = validateDraft({ coordinates: { latText: '-33,87', lngText: '151.21' } });

    expect(profile).toMatchObject({
      placeName: '33.87°S 151.21°E',
      tzName: 'Australia/Sydney',
      utcOffsetMin: 600,
    });
  });

  test('prefers a selected zone to the zone of the place', () => {
    expect(validateDraft({ selectedTzName: 'Asia/Bangkok' }).profile).toMatchObject({
      tzName: 'Asia/Bangkok',
      utcOffsetMin: 420,
    });
  });

  test('requires an answer for a clock time in a fold', () => {
    expect(validateDraft(FOLD_BIRTH).errors.offset).toBe('offset_ambiguous');
  });

  test('asks nothing about a gap when the time is unknown', () => {
    const draft = {
      selectedTzName: 'Pacific/Apia',
      date: createDate('2011-12-30'),
      timeUnknown: true,
    };

    expect(validateDraft(draft).profile).not.toBeNull();
  });

  test('stores an override beside the offset in effect', () => {
    expect(validateDraft({ place: BEIJING, offsetOverrideText: '+8' }).profile).toMatchObject({
      utcOffsetMin: 480,
      utcOffsetOverrideMin: 480,
    });
  });
});

describe('createProfileDraft', () => {
  test.each([
    ['an unknown time', { timeUnknown: true }],
    ['an answered fold', { ...FOLD_BIRTH, selectedOffsetMin: 480 }],
    ['an override', { offsetOverrideText: '-3:30' }],
  ])('reproduces a stored profile with %s', (_kind, overrides) => {
    const { profile } = validateDraft(overrides);

    expect(validateDraft(createProfileDraft(profile)).profile).toEqual({ ...profile });
  });

  test('keeps a stored offset that differs from the time zone table', () => {
    const profile = { ...validateDraft().profile, utcOffsetMin: 450 };

    expect(validateDraft(createProfileDraft(profile)).profile.utcOffsetMin).toBe(450);
  });
});

describe('updateProfileDraft', () => {
  const overriddenDraft = createDraft({ offsetOverrideText: '+7' });

  test.each([
    ['place', { place: BEIJING }],
    ['zone', { selectedTzName: 'Asia/Tokyo' }],
    ['date', { date: createDate('1990-6-16') }],
    ['time', { timeText: '12:01' }],
  ])('clears the override when the %s changes', (_field, changes) => {
    expect(updateProfileDraft(overriddenDraft, changes).offsetOverrideText).toBeNull();
  });

  test.each([
    ['name', { name: 'Lin' }],
    ['spelling of the time', { timeText: '1200' }],
  ])('keeps the override when the %s changes', (_field, changes) => {
    expect(updateProfileDraft(overriddenDraft, changes).offsetOverrideText).toBe('+7');
  });
});

describe('switchCalendar', () => {
  test('converts a stored or picked date', () => {
    expect(switchCalendar(createDraft({ isDateTyped: false }), 'lunar')).toMatchObject({
      month: '5',
      day: '23',
    });
  });

  test('keeps typed numbers', () => {
    expect(switchCalendar(createDraft({ isDateTyped: true }), 'lunar')).toMatchObject({
      month: '6',
      day: '15',
    });
  });
});
