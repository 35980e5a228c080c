import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row, Stack } from '../../components/atoms/Stack';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { Term } from '../../components/molecules/Term';
import { Screen } from '../../components/organisms/Screen';
import { getLesson, type LessonId } from '../../features/learn';
import { FeatureLink } from './components/FeatureLink';
import { LessonActions } from './components/LessonActions';
import { LessonFigure } from './components/LessonFigure';

export type LessonParams = { lessonId: LessonId };

const SECTION_NUMBERS = [1, 2, 3] as const;

/** Their figures are long and use terms that the text introduces, so they follow the text. */
const TEXT_FIRST_LESSON_IDS: LessonId[] = ['favorable_elements', 'ten_gods', 'luck_cycles'];

export function LessonScreen({ route }: StaticScreenProps<LessonParams>): ReactElement {
  const { t } = useTranslation(['learn', 'lessons']);
  const { lessonId } = route.params;
  const { number, topic, termIds, feature } = getLesson(lessonId);
  const isTextFirst = TEXT_FIRST_LESSON_IDS.includes(lessonId);

  return (
    <Screen
      eyebrow={t('lesson.position', { number, topic: t(`topics.${topic}`) })}
      title={t(`lessons:${lessonId}.title`)}
    >
      <Stack gap="lg">
        {!isTextFirst && <LessonFigure lessonId={lessonId} />}
        {SECTION_NUMBERS.map(sectionNumber => (
          <Stack key={sectionNumber} gap="xs">
            <SectionTitle title={t(`lessons:${lessonId}.sections.${sectionNumber}.heading`)} />
            <AppText selectable>{t(`lessons:${lessonId}.sections.${sectionNumber}.body`)}</AppText>
          </Stack>
        ))}
        {isTextFirst && <LessonFigure lessonId={lessonId} />}
        <Stack>
          <Card>
            <AppText role="heading" variant="eyebrow" color="secondary">
              {t('lesson.terms')}
            </AppText>
            <Row gap="xs" canWrap>
              {termIds.map(termId => (
                <Term key={termId} id={termId} appearance="pill" />
              ))}
            </Row>
          </Card>
          <FeatureLink feature={feature} />
        </Stack>
        <LessonActions lessonId={lessonId} />
      </Stack>
    </Screen>
  );
}
