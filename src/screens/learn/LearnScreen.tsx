import { useNavigation } from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { ListScreen } from '../../components/organisms/ListScreen';
import { LESSON_TOPICS, type LessonId } from '../../features/learn';
import { ProgressHero } from './components/ProgressHero';
import { TopicSection } from './components/TopicSection';
import { useLessonProgress } from './useLessonProgress';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const { navigate } = useNavigation();
  const { completedIds } = useLessonProgress();

  function openLesson(lessonId: LessonId): void {
    navigate('Lesson', { lessonId });
  }

  return (
    <ListScreen
      eyebrow={t('eyebrow')}
      title={t('title')}
      actions={
        <IconButton
          icon={BookA}
          label={t('common:glossary.title')}
          onPress={() => navigate('Glossary')}
        />
      }
      data={LESSON_TOPICS}
      keyExtractor={topic => topic}
      renderItem={({ item: topic }) => (
        <TopicSection topic={topic} completedIds={completedIds} onOpenLesson={openLesson} />
      )}
    >
      <ProgressHero completedIds={completedIds} onOpenLesson={openLesson} />
    </ListScreen>
  );
}
