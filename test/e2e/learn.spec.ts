import { LESSONS } from '../../src/features/learn';
import { expect, test } from './fixtures';

test('a lesson leads to the glossary, its feature and the next lesson, and counts as done', async ({
  app,
}) => {
  await app.launchSignedIn();
  await app.openTile('learn');
  await app.pressText(app.t('lessons:changing_lines.title'));

  await app.pressControl(app.t('terms:concept.changing_line.name'));
  await expect(app.getText(app.t('terms:concept.changing_line.definition'))).toBeVisible();
  await app.closeSheet();

  await app.pressText(app.t('learn:features.casting'));
  await expect(app.getControl(app.t('iching:cast.toss'))).toBeVisible();
  await app.goBack();

  await app.pressControl(app.t('learn:lesson.complete'));
  await app.pressControl(app.t('learn:lesson.next'));
  await expect(app.getText(app.t('lessons:kangxi.title'))).toBeInViewport();

  await app.pressControl(app.t('learn:lesson.all'));
  await expect(
    app.getText(app.t('learn:progress', { completedCount: 1, lessonCount: 24 })),
  ).toBeVisible();
});

test('every linked feature opens over its lesson, and Back returns to the lesson', async ({
  app,
}) => {
  const lessonIdsByFeature = new Map(LESSONS.map(lesson => [lesson.feature, lesson.id]));
  await app.launchSignedIn();
  await app.openTile('learn');

  for (const [feature, lessonId] of lessonIdsByFeature) {
    const completeButton = app.getControl(app.t('learn:lesson.complete'));
    await app.pressText(app.t(`lessons:${lessonId}.title`));
    await app.pressText(app.t(`learn:features.${feature}`));
    await expect(completeButton).toBeHidden();
    await app.goBack();
    await expect(completeButton).toBeVisible();
    await app.goBack();
  }
});
