import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { findFirstIncompleteLesson, LESSON_COUNT, type LessonId } from '../../../features/learn';

type Props = { completedIds: ReadonlySet<string>; onOpenLesson: (lessonId: LessonId) => void };

/** The overall progress and the first lesson that is not complete. */
export function ProgressHero({ completedIds, onOpenLesson }: Props): ReactElement {
  const { t } = useTranslation(['learn', 'lessons']);
  const lesson = findFirstIncompleteLesson(completedIds);
  const completedCount = completedIds.size;
  const progressText = t('progress', { completedCount, lessonCount: LESSON_COUNT });

  return (
    <HeroCard watermark={lesson?.glyph}>
      <Stack gap="xxs">
        {lesson && (
          <AppText variant="eyebrow" color="secondary">
            {t(completedCount === 0 ? 'hero.first' : 'hero.next')}
          </AppText>
        )}
        <AppText variant="compactTitle">
          {lesson ? t(`lessons:${lesson.id}.title`) : t('hero.finishedTitle')}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {lesson ? t(`lessons:${lesson.id}.summary`) : t('hero.finishedMessage')}
        </AppText>
      </Stack>
      <Stack gap="xs">
        <ProgressBar
          value={completedCount}
          maxValue={LESSON_COUNT}
          label={progressText}
          color="secondary"
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {progressText}
        </AppText>
      </Stack>
      {lesson && (
        <Button
          variant="gold"
          icon={BookOpen}
          label={t('hero.open')}
          onPress={() => onOpenLesson(lesson.id)}
        />
      )}
    </HeroCard>
  );
}
