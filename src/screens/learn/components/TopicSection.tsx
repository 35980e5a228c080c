import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/atoms/Badge';
import { Row, Stack } from '../../../components/atoms/Stack';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { LESSONS, type LessonId, type LessonTopic } from '../../../features/learn';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';
import { LessonRow } from './LessonRow';

type Props = {
  topic: LessonTopic;
  completedIds: ReadonlySet<string>;
  onOpenLesson: (lessonId: LessonId) => void;
};

export function TopicSection({ topic, completedIds, onOpenLesson }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const hasLargeText = useHasLargeText();
  const lessons = LESSONS.filter(lesson => lesson.topic === topic);
  const completedCount = lessons.filter(lesson => completedIds.has(lesson.id)).length;

  return (
    <Stack gap="xs" style={styles.section}>
      <Row justify="space-between" canWrap={hasLargeText}>
        <Stack isFlexible={!hasLargeText} style={styles.title}>
          <SectionTitle title={t(`topics.${topic}`)} />
        </Stack>
        <Badge
          tone={completedCount === lessons.length ? 'gold' : 'neutral'}
          label={`${completedCount} / ${lessons.length}`}
        />
      </Row>
      {lessons.map(lesson => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          isCompleted={completedIds.has(lesson.id)}
          onPress={() => onOpenLesson(lesson.id)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  title: { maxWidth: '100%' },
});
