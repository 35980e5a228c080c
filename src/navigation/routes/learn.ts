import { LearnScreen } from '../../screens/learn/LearnScreen';
import { LessonScreen, type LessonParams } from '../../screens/learn/LessonScreen';
import type { RouteTable } from '../routeTable';

export type LearnRouteParams = {
  Learn: undefined;
  Lesson: LessonParams;
};

export const learnRoutes: RouteTable<LearnRouteParams> = {
  Learn: () => LearnScreen,
  Lesson: () => LessonScreen,
};
