import { act, screen, waitFor, within } from '@testing-library/react-native';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { createSeededAccount } from '../../dev/seedAccount';
import { seedProfiles, UNKNOWN_TIME_PROFILE } from '../../dev/seedProfiles';
import { getUserCollection } from '../../functions/src/documents';
import { LESSON_TOPICS, LESSONS } from '../../src/features/learn';
import { SELF_PROFILE_ID } from '../../src/features/records';
import {
  acceptWelcome,
  openTile,
  pressControl,
  relaunchApp,
  renderApp,
  signIn,
  t,
} from '../support/renderApp';

/** Opens the lesson list of a new account. seedRecords(uid) runs before the sign-in. */
async function openLearn(seedRecords) {
  const account = await createSeededAccount({ openingHiddenUntil: '2099-01-01' });
  await seedRecords?.(account.uid);
  const services = renderApp();
  await acceptWelcome();
  await signIn(account);
  await openTile('learn');
  return { account, services };
}

async function openLesson(lessonId) {
  await pressControl(new RegExp(t(`lessons:${lessonId}.summary`)));
}

async function readServerLessonIds({ uid }) {
  const snapshot = await getUserCollection(uid, 'lessonProgress').orderBy('completedAt').get();
  return snapshot.docs.map(document => document.get('lessonId'));
}

async function seedAllLessons(uid) {
  const batch = getFirestore().batch();
  const now = FieldValue.serverTimestamp();
  for (const { id } of LESSONS) {
    batch.set(getUserCollection(uid, 'lessonProgress').doc(id), {
      lessonId: id,
      completedAt: now,
      updatedAt: now,
    });
  }
  await batch.commit();
}

test.each(LESSON_TOPICS)(
  'every lesson of topic %s shows its figure and text without a birth time',
  async topic => {
    const lessons = LESSONS.filter(lesson => lesson.topic === topic);
    await openLearn(uid => seedProfiles(uid, { [SELF_PROFILE_ID]: UNKNOWN_TIME_PROFILE }));

    for (const [index, { id }] of lessons.entries()) {
      await (index === 0 ? openLesson(id) : pressControl(t('learn:lesson.next')));

      expect(await screen.findByText(t(`lessons:${id}.sections.3.body`))).toBeOnTheScreen();
      expect(screen.getByTestId('lesson-figure')).toHaveTextContent(t(`lessons:${id}.caption`), {
        exact: false,
      });
    }
  },
);

test('the relations figure pairs the day branch of the user with its clash', async () => {
  await openLearn();

  await openLesson('relations');

  // The seeded profile was born on a 辛亥 day.
  expect(
    within(await screen.findByTestId('lesson-figure')).getByText('Pig, Snake'),
  ).toBeOnTheScreen();
});

test('a lesson completed offline survives a relaunch and syncs on reconnect', async () => {
  const { account, services } = await openLearn();
  act(() => services.network.setOnline(false));
  await pressControl(t('learn:hero.open'));
  await pressControl(t('learn:lesson.complete'));

  await relaunchApp(services);
  await openTile('learn');
  expect(await screen.findByText(t('learn:hero.next'))).toBeOnTheScreen();
  expect(await readServerLessonIds(account)).toEqual([]);
  act(() => services.network.setOnline(true));

  await waitFor(async () => expect(await readServerLessonIds(account)).toEqual(['yin_yang']));
});

test('lessons completed on another device finish the course', async () => {
  await openLearn(seedAllLessons);

  expect(await screen.findByText(t('learn:hero.finishedTitle'))).toBeOnTheScreen();
});

test('marking a lesson as unread deletes its progress on the server', async () => {
  const { account } = await openLearn(seedAllLessons);
  await openLesson('stems');

  await pressControl(t('learn:lesson.undo'));

  expect(await screen.findByText(t('learn:lesson.complete'))).toBeOnTheScreen();
  await waitFor(async () => expect(await readServerLessonIds(account)).not.toContain('stems'));
});
