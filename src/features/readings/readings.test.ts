import { formatReadingText, getReadingStatus, getUploadSize, parseReadingText } from '.';

describe('getReadingStatus', () => {
  test('a recent pending reading is pending', () => {
    expect(getReadingStatus({ status: 'pending', createdAt: 0 }, 59_999)).toBe('pending');
  });

  test('a stale pending reading is failed', () => {
    expect(getReadingStatus({ status: 'pending', createdAt: 0 }, 60_000)).toBe('failed');
  });

  test('an old finished reading stays done', () => {
    expect(getReadingStatus({ status: 'done', createdAt: 0 }, 60_000)).toBe('done');
  });
});

describe('getUploadSize', () => {
  test('a large photo keeps its aspect ratio when downscaled', () => {
    expect(getUploadSize({ width: 3024, height: 4032 })).toEqual({ width: 1200, height: 1600 });
  });

  test('a small photo is not enlarged', () => {
    expect(getUploadSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
  });
});

test('parseReadingText restores the sections that formatReadingText stored', () => {
  const sections = [
    { title: 'Heart line', body: 'It stands for affection.' },
    { title: 'Palm', body: 'A broad palm.', measurement: 'Its width is 72% of its length.' },
    { body: 'For entertainment only.' },
  ];

  expect(parseReadingText(formatReadingText(sections))).toEqual(sections);
});
