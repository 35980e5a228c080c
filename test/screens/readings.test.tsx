import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { getUserCollection } from '../../functions/src/documents';
import { FakeCamera } from '../fakes/FakeCamera';
import { renderPhoto } from '../support/generatedPhotos';
import {
  doublePressControl,
  openTile,
  pressControl,
  relaunchApp,
  renderSignedInApp,
  t,
} from '../support/renderApp';

const SUBMIT_LABEL = 'Get reading · 100 points';

async function openPalmCapture(seedOptions: object = { pointBalance: 100 }, serviceOverrides = {}) {
  const app = await renderSignedInApp(seedOptions, serviceOverrides);
  await openTile('readings');
  fireEvent.press(await screen.findByText(t('photo:palm.title')));
  return app;
}

async function choosePhoto({ photoLibrary }, jpeg) {
  photoLibrary.photo = { base64: jpeg.toString('base64') };
  await pressControl(t('photo:capture.library'));
}

async function openHistory(reading) {
  const { account, services } = await renderSignedInApp();
  const readingRef = getUserCollection(account.uid, 'readings').doc();
  await readingRef.set({
    kind: 'palm',
    input: 'photo',
    createdAt: new Date(Date.now() - 120_000),
    updatedAt: new Date(),
    ...reading,
  });
  await relaunchApp(services);
  await openTile('readings');
  return readingRef;
}

describe('submitting a palm photo', () => {
  test('offline shows the offline message, deducts no points and queues nothing', async () => {
    const { account, services } = await openPalmCapture();
    await choosePhoto(services, await renderPhoto('palm'));
    await screen.findByText(t('photo:review.privacy'));
    await act(async () => services.network.setOnline(false));

    await pressControl(SUBMIT_LABEL);

    expect(await screen.findByText(t('account:errors.offline'))).toBeOnTheScreen();
    await act(async () => services.network.setOnline(true));
    expect([...services.storage.values.values()].join()).not.toContain('/9j/');
    expect(await readLedgerSummary(account.uid)).toMatchObject({ pointBalance: 100 });
  });

  test('shows the measured photo and the reading, and stores no photo on the device', async () => {
    const { services } = await openPalmCapture();
    await choosePhoto(services, await renderPhoto('palm'));

    await pressControl(SUBMIT_LABEL);

    expect(await screen.findByLabelText(t('photo:result.overlayLabel'))).toBeOnTheScreen();
    expect(screen.getByText(/for cultural reference and entertainment only/)).toBeOnTheScreen();
    expect([...services.storage.values.values()].join()).not.toMatch(/\/9j\/|aspectRatio/);
  });

  test('with a double tap is charged once', async () => {
    const { account, services } = await openPalmCapture({ pointBalance: 200 });
    await choosePhoto(services, await renderPhoto('palm'));

    await doublePressControl(SUBMIT_LABEL);

    await screen.findByLabelText(t('photo:result.overlayLabel'));
    expect(await readLedgerSummary(account.uid)).toMatchObject({ pointBalance: 100 });
  });

  test('without a palm in it asks for a retake, which returns to the camera', async () => {
    await openPalmCapture({ isMember: true });
    await pressControl(t('photo:capture.shutter'));
    await pressControl(t('photo:review.submitFree'));

    await screen.findByText(/couldn’t find a palm/);
    await pressControl(t('photo:review.retake'));

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('that is damaged explains which files can be read', async () => {
    const { services } = await openPalmCapture();
    await choosePhoto(services, (await renderPhoto('palm')).subarray(0, 20));

    await pressControl(SUBMIT_LABEL);

    expect(await screen.findByText(/JPEG of up to 5 MB and 64 megapixels/)).toBeOnTheScreen();
  });

  test('is not offered when the balance is below the price', async () => {
    await openPalmCapture({ pointBalance: 40 });

    await pressControl(t('photo:capture.shutter'));

    expect(await screen.findByText('You need 60 more points for this reading.')).toBeOnTheScreen();
    expect(screen.queryByText(SUBMIT_LABEL)).toBeNull();
  });
});

test('the camera starts once its permission is granted in Settings', async () => {
  const camera = new FakeCamera();
  camera.permission = 'blocked';
  const { services } = await openPalmCapture({}, { camera });
  await pressControl(t('photo:camera.openSettings'));

  camera.permission = 'granted';
  await act(async () => services.appState.setForeground(true));

  expect(camera.openSettingsCallCount).toBe(1);
  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

describe('the history', () => {
  const reading = { status: 'done', text: 'A Wood hand\nThoughtful and principled.' };

  test('opens a stored reading', async () => {
    await openHistory(reading);

    fireEvent.press(await screen.findByText('A Wood hand'));

    expect(await screen.findByText('Thoughtful and principled.')).toBeOnTheScreen();
  });

  test('deletes the text of a reading from the server', async () => {
    const readingRef = await openHistory(reading);

    await pressControl(/^Delete: A Wood hand/);
    await pressControl(t('common:actions.delete'));

    await waitFor(async () => expect((await readingRef.get()).get('text')).toBeUndefined());
    expect(screen.getByText(t('photo:history.empty'))).toBeOnTheScreen();
  });

  test('shows a stale pending reading as failed', async () => {
    await openHistory({ status: 'pending', text: null });

    expect(await screen.findByText(/Failed, no points spent/)).toBeOnTheScreen();
  });
});
