import { LESSONS } from '../features/learn';
import english from './locales/en/lessons.json';
import chinese from './locales/zh-Hans/lessons.json';

const LESSON_IDS = LESSONS.map(lesson => lesson.id);

function getBodyText({ sections }) {
  return Object.values(sections)
    .map(section => section.body)
    .join(' ');
}

test('the texts cover exactly the lessons, in reading order', () => {
  expect(Object.keys(english)).toEqual(LESSON_IDS);
});

test.each(LESSON_IDS)('lesson %s has 200 to 300 English words of body text', lessonId => {
  const wordCount = getBodyText(english[lessonId]).split(' ').length;

  expect(wordCount).toBeGreaterThanOrEqual(200);
  expect(wordCount).toBeLessThanOrEqual(300);
});

test.each([
  ['English', english],
  ['Chinese', chinese],
])('no title, summary, caption or sentence occurs twice in %s', (_, resource) => {
  const texts = Object.values(resource).flatMap(lesson => [
    lesson.title,
    lesson.summary,
    lesson.caption,
    ...getBodyText(lesson)
      .split(/[.。] ?/)
      .filter(Boolean),
  ]);

  expect([...new Set(texts)]).toEqual(texts);
});
