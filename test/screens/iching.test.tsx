import { act, screen, waitFor } from '@testing-library/react-native';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { createSeededAccount } from '../../dev/seedAccount';
import { getUserCollection } from '../../functions/src/documents';
import {
  acceptWelcome,
  fillField,
  openTile,
  pressControl,
  relaunchApp,
  renderApp,
  renderSignedInApp,
  signIn,
  t,
} from '../support/renderApp';

/** Opens the casting screen. `tossLines` queues the random values that produce each line value. */
async function openIChing() {
  const queuedValues = [];
  const app = await renderSignedInApp(
    {},
    { getRandom: () => queuedValues.shift() ?? Math.random() },
  );
  await openTile('iching');
  async function tossLines(lineValues) {
    for (const lineValue of lineValues) {
      queuedValues.push(...[7, 8, 9].map(threshold => (lineValue >= threshold ? 0.25 : 0.75)));
      await pressControl(t('iching:cast.toss'));
    }
  }
  return { ...app, tossLines };
}

async function enterHeadCounts(headCounts) {
  for (const number of headCounts) {
    await pressControl(t('iching:cast.headCount', { number }));
  }
}

async function readServerCastings({ uid }) {
  const snapshot = await getUserCollection(uid, 'castings').get();
  return snapshot.docs.map(document => document.data()).filter(casting => !casting.deletedAt);
}

test('six tosses with no changing line show the primary hexagram and no transformed one', async () => {
  const { tossLines } = await openIChing();

  await tossLines([7, 7, 7, 8, 8, 8]);
  await pressControl(t('iching:cast.read'));

  expect(await screen.findByText(t('hexagrams:11.reading'))).toBeOnTheScreen();
  expect(screen.getByText(t('terms:concept.primary_hexagram.name'))).toBeOnTheScreen();
  expect(screen.queryByText(t('terms:concept.transformed_hexagram.name'))).toBeNull();
});

test('a changing line leads the result, before the primary and transformed hexagrams', async () => {
  const { tossLines } = await openIChing();

  await tossLines([7, 7, 7, 9, 7, 7]);
  await pressControl(t('iching:cast.read'));

  const readings = await screen.findAllByText(
    /^(The dragon may leap|Heaven moves on|Thick clouds)/,
  );
  expect(readings.map(reading => reading.props.children)).toEqual([
    t('hexagrams:1.lines.4'),
    t('hexagrams:1.reading'),
    t('hexagrams:9.reading'),
  ]);
});

test('each toss triggers a haptic, and the last one signals success', async () => {
  const { tossLines, services } = await openIChing();
  services.triggerHaptic.mockClear();

  await tossLines([7, 7, 7, 7, 7, 7]);

  expect(services.triggerHaptic.mock.calls.flat()).toEqual([...Array(5).fill('impact'), 'success']);
});

test('correcting the last manual toss leaves only the corrected casting', async () => {
  const { account } = await openIChing();
  await pressControl(t('iching:cast.realCoins'), 'radio');
  await enterHeadCounts([0, 1, 2, 3, 1, 1]);

  await pressControl(t('iching:cast.undo'));
  await enterHeadCounts([2]);

  await waitFor(async () =>
    expect(await readServerCastings(account)).toMatchObject([{ lines: [6, 7, 8, 9, 7, 8] }]),
  );
});

test('a casting made offline survives a relaunch and syncs on reconnect', async () => {
  const { account, services, tossLines } = await openIChing();
  act(() => services.network.setOnline(false));
  await fillField(t('iching:cast.question'), ' Should I <move>? ');
  await tossLines([7, 7, 7, 9, 7, 7]);

  await relaunchApp(services);
  await openTile('iching');
  await pressControl(t('iching:history.title'));
  expect(await screen.findByText('Should I <move>?')).toBeOnTheScreen();
  act(() => services.network.setOnline(true));

  await waitFor(async () =>
    expect(await readServerCastings(account)).toMatchObject([
      { primary: 1, transformed: 9, question: 'Should I <move>?' },
    ]),
  );
});

test('deleting a casting from the history deletes it on the server', async () => {
  const { account, tossLines } = await openIChing();
  await tossLines([7, 7, 7, 8, 8, 8]);
  await waitFor(async () => expect(await readServerCastings(account)).toHaveLength(1));

  await pressControl(t('iching:history.title'));
  await pressControl(t('iching:history.delete', { name: 'Harmony' }));
  await pressControl(t('common:actions.delete'));

  expect(await screen.findByText(t('iching:history.emptyTitle'))).toBeOnTheScreen();
  await waitFor(async () => expect(await readServerCastings(account)).toEqual([]));
});

test('leaving an unfinished casting asks for confirmation', async () => {
  const { tossLines } = await openIChing();
  await tossLines([7]);

  await pressControl(t('common:actions.back'));

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a history of thousands of castings renders only the newest rows', async () => {
  const account = await createSeededAccount({ openingHiddenUntil: '2099-01-01' });
  const batch = getFirestore().batch();
  for (let index = 0; index < 2000; index += 1) {
    const createdAt = Timestamp.fromMillis(Date.UTC(2026, 0, 1) - index * 60_000);
    batch.create(getUserCollection(account.uid, 'castings').doc(), {
      lines: [7, 7, 7, 7, 7, 7],
      primary: 1,
      question: `Question ${index}`,
      createdAt,
      updatedAt: createdAt,
    });
  }
  await batch.commit();
  renderApp();
  await acceptWelcome();
  await signIn(account);

  await openTile('iching');
  await pressControl(t('iching:history.title'));

  expect(await screen.findByText('Question 0')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Question \d+$/).length).toBeLessThan(50);
});
