import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Stack } from '../../../components/atoms/Stack';
import { Notice } from '../../../components/molecules/Notice';
import { findNextLesson, type LessonId } from '../../../features/learn';
import { useServices } from '../../../hooks/useServices';
import { useLessonProgress } from '../useLessonProgress';

type Props = { lessonId: LessonId };

export function LessonActions({ lessonId }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const { triggerHaptic } = useServices();
  const { completedIds, completeLesson, resetLesson } = useLessonProgress();
  const isCompleted = completedIds.has(lessonId);
  const nextLesson = findNextLesson(lessonId);

  function handleComplete(): void {
    completeLesson(lessonId);
    triggerHaptic('success');
  }

  function handleContinue(): void {
    // Replacing the route keeps the lesson list one step back, however many lessons were read.
    navigation.dispatch(
      nextLesson
        ? StackActions.replace('Lesson', { lessonId: nextLesson.id })
        : StackActions.popTo('Learn'),
    );
  }

  return (
    <Stack>
      {isCompleted ? (
        <Notice
          icon={CircleCheck}
          message={t('lesson.completed')}
          action={{ label: t('lesson.undo'), onPress: () => resetLesson(lessonId) }}
        />
      ) : (
        <Button icon={Check} label={t('lesson.complete')} onPress={handleComplete} />
      )}
      <Button
        variant={isCompleted ? 'primary' : 'secondary'}
        icon={nextLesson ? ArrowRight : BookOpen}
        label={t(nextLesson ? 'lesson.next' : 'lesson.all')}
        onPress={handleContinue}
      />
    </Stack>
  );
}
