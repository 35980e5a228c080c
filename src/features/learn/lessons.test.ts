import { FIELD_LIMITS } from '../records';
import {
  findFirstIncompleteLesson,
  findNextLesson,
  getLesson,
  LESSON_TOPICS,
  LESSONS,
} from './lessons';

const LESSON_IDS = LESSONS.map(lesson => lesson.id);

test('lessons are numbered from 1 to 24', () => {
  expect([getLesson('yin_yang').number, getLesson('kangxi').number, LESSONS.length]).toEqual([
    1, 24, 24,
  ]);
});

test('the reading order finishes each topic before it starts the next', () => {
  const topics = LESSONS.map(lesson => lesson.topic);

  expect(topics.filter((topic, index) => topic !== topics[index - 1])).toEqual(LESSON_TOPICS);
});

test('every lesson links to at least three glossary terms', () => {
  expect(LESSONS.filter(lesson => new Set(lesson.termIds).size < 3)).toEqual([]);
});

test('every lesson ID fits the limit of the stored field', () => {
  expect(LESSON_IDS.filter(lessonId => lessonId.length > FIELD_LIMITS.lessonId)).toEqual([]);
});

test('findNextLesson continues into the next topic', () => {
  expect(findNextLesson('sixty_cycle')).toMatchObject({ id: 'four_pillars', topic: 'chart' });
});

test('findNextLesson returns undefined after the last lesson', () => {
  expect(findNextLesson('kangxi')).toBeUndefined();
});

test('findFirstIncompleteLesson returns a skipped lesson before later ones', () => {
  expect(findFirstIncompleteLesson(new Set(['yin_yang', 'stems']))).toMatchObject({
    id: 'five_elements',
  });
});

test('findFirstIncompleteLesson returns undefined when every lesson is complete', () => {
  expect(findFirstIncompleteLesson(new Set(LESSON_IDS))).toBeUndefined();
});
