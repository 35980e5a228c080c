import {
  EVENT_TYPES,
  findEventDates,
  findStrictestFilter,
  getAlmanacDay,
  isFavoredDay,
  listExcludedDates,
  listExclusions,
  listGoodHours,
} from '.';

const RAT = 0;
const OX = 1;
const HORSE = 6;

function createQuery(overrides = {}) {
  return {
    eventType: 'wedding' as const,
    startDate: '2027-01-08',
    endDate: '2027-10-07',
    participantBranchIndexes: [],
    ...overrides,
  };
}

test.each([
  [[], 101],
  [[RAT, OX], 76],
])(
  'a nine-month wedding search for branches %j gives %i days',
  (participantBranchIndexes, expectedCount) => {
    expect(findEventDates(createQuery({ participantBranchIndexes }))).toHaveLength(expectedCount);
  },
);

test.each(EVENT_TYPES)('each day of a %s search is either a match or excluded', eventType => {
  const query = createQuery({ eventType, participantBranchIndexes: [RAT], filters: ['sanniang'] });

  const matchingDates = findEventDates(query).map(eventDate => eventDate.date);
  const allDates = [...matchingDates, ...listExcludedDates(query)];

  expect(matchingDates.length).toBeGreaterThan(0);
  expect(allDates).toHaveLength(273);
  expect(new Set(allDates).size).toBe(273);
});

test('one activity of an event under Avoid outweighs another under Do', () => {
  expect(isFavoredDay({ dos: ['moving'], avoids: ['moving_in'], symbols: [] }, 'moving')).toBe(
    false,
  );
});

describe('exclusions', () => {
  test('a day reports every reason against it', () => {
    const query = createQuery({ participantBranchIndexes: [HORSE] });

    expect(listExclusions(getAlmanacDay('2027-01-09'), query)).toEqual(['avoided', 'clash']);
  });

  test.each([
    ['year_breaker', '2027-01-09', '2027-02-14'],
    ['seventh_month', '2027-08-02', '2027-08-01'],
    ['sanniang', '2027-01-10', '2027-01-11'],
    ['weekday', '2027-01-08', '2027-01-09'],
  ])('the %s filter removes %s and keeps %s', (filter, removedDate, keptDate) => {
    const query = createQuery({ filters: [filter] });

    expect(listExclusions(getAlmanacDay(removedDate), query)).toContain(filter);
    expect(listExclusions(getAlmanacDay(keptDate), query)).not.toContain(filter);
  });

  test('the strictest filter is the one that removes the most favoured days', () => {
    const query = createQuery({
      startDate: '2027-08-02',
      endDate: '2027-08-31',
      participantBranchIndexes: [RAT],
      filters: ['weekday', 'seventh_month'],
    });

    expect(findStrictestFilter(query)).toEqual({ filter: 'seventh_month', dayCount: 12 });
  });

  test('twelve different animals clash with every favoured day', () => {
    const query = createQuery({ participantBranchIndexes: [...Array(12).keys()] });

    expect(findStrictestFilter(query)).toEqual({ filter: 'clash', dayCount: 101 });
  });

  test('no filter is the strictest when the almanac favours no day', () => {
    const query = createQuery({ endDate: '2027-01-09', filters: ['weekday'] });

    expect(findStrictestFilter(query)).toBeNull();
  });
});

describe('ranking', () => {
  test('the best date lists the factors that add up to its score', () => {
    const [bestDate] = findEventDates(createQuery({ participantBranchIndexes: [RAT, OX] }));

    expect(bestDate).toMatchObject({
      date: '2027-02-26',
      score: 8,
      factors: [
        { kind: 'officer', officer: 10, points: 3 },
        { kind: 'symbols', symbols: ['monthly_virtue', 'unopposed_union'], points: 3 },
        { kind: 'combination', branches: [OX], points: 2 },
      ],
    });
  });

  test('dates are ordered by descending score, then by date', () => {
    const eventDates = findEventDates(createQuery());

    const expectedOrder = [...eventDates]
      .sort((first, second) => first.date.localeCompare(second.date))
      .sort((first, second) => second.score - first.score);
    expect(eventDates).toEqual(expectedOrder);
  });

  test('two participants of one animal both count', () => {
    const [{ factors }] = findEventDates(
      createQuery({
        startDate: '2027-02-26',
        endDate: '2027-02-26',
        participantBranchIndexes: [OX, OX],
      }),
    );

    expect(factors).toContainEqual({ kind: 'combination', branches: [OX, OX], points: 4 });
  });
});

test('the good hours of a 子 day omit the 午 hour for a Rat', () => {
  const hours = listGoodHours(getAlmanacDay('2027-01-09'), [RAT]);

  expect(hours.map(hour => hour.startTime)).toEqual(['00:00', '01:00', '05:00', '15:00', '17:00']);
});

test.each([
  [{ endDate: '2027-01-07' }, 'endDate must not precede startDate'],
  [{ startDate: '2027-02-30' }, 'startDate must be an existing'],
  [{ endDate: '2101-01-01' }, 'endDate must be in the years 1900-2100'],
  [{ eventType: 'party' }, 'eventType must be one of'],
  [{ participantBranchIndexes: [12] }, 'participantBranchIndexes must be integers 0-11'],
  [{ participantBranchIndexes: [1.5] }, 'participantBranchIndexes must be integers 0-11'],
])('findEventDates rejects %j', (overrides, expectedMessage) => {
  expect(() => findEventDates(createQuery(overrides))).toThrow(expectedMessage);
});
