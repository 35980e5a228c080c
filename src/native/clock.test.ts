import { createClock } from './clock';

const LAUNCH_OFFSET_MIN = 480;

/** Models Hermes, whose Date keeps the offset of the launch zone after the device changes to tzName. */
function createClockAfterZoneChange(tzName) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-LAUNCH_OFFSET_MIN);
  return createClock(jest.fn(() => tzName).mockReturnValueOnce('Asia/Shanghai'));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['Asia/Calcutta', '2027-01-07T00:00:00Z', 330],
])('after a change to %s, the offset at %s is %i minutes', (tzName, instant, expectedOffsetMin) => {
  const clock = createClockAfterZoneChange(tzName);

  expect(clock.getUtcOffsetMin(Date.parse(instant))).toBe(expectedOffsetMin);
});

test("the launch zone uses the operating system's offset, not the table's", () => {
  const clock = createClockAfterZoneChange('Asia/Shanghai');

  // The table has a daylight saving offset of 540 at this instant.
  expect(clock.getUtcOffsetMin(Date.parse('1988-07-01T00:00:00Z'))).toBe(LAUNCH_OFFSET_MIN);
});

test('a zone that the table lacks keeps the launch offset', () => {
  const clock = createClockAfterZoneChange('GMT+05:45');

  expect(clock.getUtcOffsetMin(0)).toBe(LAUNCH_OFFSET_MIN);
});
