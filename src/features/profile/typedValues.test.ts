import { parseCoordinate } from './coordinates';
import { parseClockTime } from './parseClockTime';
import { parseUtcOffset } from './parseUtcOffset';

describe('parseClockTime', () => {
  test.each([
    '19:30',
    '1930',
    '19.30',
    '19h30',
    '19 30',
    '１９：３０',
    '7:30 PM',
    '730p.m.',
    '下午7點半',
    '19时30分',
    '오후 7시 30분',
  ])('reads "%s" as half past seven in the evening', text => {
    expect(parseClockTime(text)).toBe('19:30');
  });

  test.each([
    ['7', '07:00'],
    ['12', '12:00'],
    ['730', '07:30'],
    ['12:05 am', '00:05'],
    ['12:05 pm', '12:05'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });

  test.each(['', '24:00', '12:60', '13:00 am', '-1:00', '12345', 'noon'])('rejects "%s"', text => {
    expect(parseClockTime(text)).toBeNull();
  });
});

describe('parseUtcOffset', () => {
  test.each([
    ['8', 480],
    ['+10', 600],
    ['+7:30', 450],
    ['GMT +0730', 450],
    ['7,5', 450],
    ['7.30', 450],
    ['5.75', 345],
    ['UTC−3:30', -210],
    ['-0', 0],
  ])('reads "%s" as %d minutes', (text, expected) => {
    expect(parseUtcOffset(text)).toBe(expected);
  });

  test.each(['', '+17', '8:60', '7.1', 'east'])('rejects "%s"', text => {
    expect(parseUtcOffset(text)).toBeNull();
  });
});

describe('parseCoordinate', () => {
  test.each([
    '-33.87',
    '−33,87',
    '33.87 S',
    's33.87°',
    '33°52′12″S',
    '33°52\'12"S',
    '南緯33.87',
    '－３３．８７',
  ])('reads "%s" as a southern latitude', text => {
    expect(parseCoordinate(text, 'lat')).toBe(-33.87);
  });

  test('reads a longitude beyond the latitude range', () => {
    expect(parseCoordinate('151.21E', 'lng')).toBe(151.21);
  });

  test.each(['', '-', '90.1', '33.87 E', '-33.87 N', '33 60', '5.41 10.33', '1e1'])(
    'rejects the latitude "%s"',
    text => {
      expect(parseCoordinate(text, 'lat')).toBeNull();
    },
  );
});
