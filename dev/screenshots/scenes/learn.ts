import { LESSON_COUNT, LESSONS } from '../../../src/features/learn';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn();
  await app.openTile('learn');
  await app.pressControl(app.t('learn:hero.open'));
  await app.pressControl(app.t('learn:lesson.complete'));
  await captureScreen('completed');
  await app.goBack();
  await captureScreen('list');

  await app.pressText(app.t(`lessons:${LESSONS[0].id}.title`));
  for (const { id, number } of LESSONS) {
    await captureScreen(`${String(number).padStart(2, '0')}-${id}`);
    await app.pressControl(app.t(number < LESSON_COUNT ? 'learn:lesson.next' : 'learn:lesson.all'));
  }
};
