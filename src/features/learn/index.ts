export {
  findFirstIncompleteLesson,
  findNextLesson,
  getLesson,
  LESSON_COUNT,
  LESSON_TOPICS,
  LESSONS,
} from './lessons';
export type { Lesson, LessonFeature, LessonId, LessonTopic } from './lessons';
