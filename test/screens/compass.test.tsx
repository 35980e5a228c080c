import { act, screen, waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';

import { FakeCamera } from '../fakes/FakeCamera';
import {
  acceptWelcome,
  fillField,
  openTab,
  openTile,
  pressControl,
  renderApp,
  renderSignedInApp,
  signIn,
  t,
} from '../support/renderApp';

async function openCompass(cameraPermission = 'granted') {
  const camera = Object.assign(new FakeCamera(), { permission: cameraPermission });
  const { account, services } = await renderSignedInApp({}, { camera });
  await openTile('compass');
  await screen.findByText(t('compass:status.ready'));
  return { account, ...services };
}

async function enterBuilding(buildYear, facingDegrees) {
  await pressControl('Flying Stars');
  await fillField('Year built', buildYear);
  await fillField('Facing in degrees', facingDegrees);
}

async function saveHome(name) {
  await fillField('Name of this home', name);
  await pressControl('Save home');
}

describe('compass', () => {
  test('the sensors stop when the screen loses focus', async () => {
    const { compass } = await openCompass();
    expect(compass.listenerCount).toBe(1);

    await openTab('MeTab');

    await waitFor(() => expect(compass.listenerCount).toBe(0));
  });

  test('the sensors run only in the foreground', async () => {
    const { compass, appState } = await openCompass();

    await act(async () => appState.setForeground(false));
    expect(compass.listenerCount).toBe(0);
    await act(async () => appState.setForeground(true));
    expect(compass.listenerCount).toBe(1);
  });

  test('a denied camera permission shows a notice and the dial keeps working', async () => {
    const { compass } = await openCompass('denied');

    await pressControl('AR view');
    await screen.findByText(t('photo:camera.denied'));
    act(() => compass.emitSample({ headingDegrees: 90 }));

    expect(screen.getByText('90°')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('a blocked camera permission links to the system settings', async () => {
    const { camera } = await openCompass('blocked');

    await pressControl('AR view');
    await pressControl(t('photo:camera.openSettings'));

    expect(camera.openSettingsCallCount).toBe(1);
  });

  test('the AR view asks for an upright phone when there is no camera heading', async () => {
    const { compass } = await openCompass();
    await pressControl('AR view');
    await screen.findByText('0° · North');

    act(() => compass.emitSample({ cameraHeadingDegrees: null }));

    expect(screen.getByText(t('compass:ar.holdUpright'))).toBeOnTheScreen();
    expect(screen.queryByText('0° · North')).toBeNull();
  });

  test('low accuracy shows the calibration prompt', async () => {
    const { compass } = await openCompass();

    act(() => compass.emitSample({ needsCalibration: true }));

    expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
  });

  test('without a sensor, typed degrees select the mountain', async () => {
    const { compass } = await openCompass();
    act(() => compass.setAvailable(false));

    await fillField('Facing in degrees', '２７０,５');

    expect(screen.getByText('You · W2')).toBeOnTheScreen();
  });
});

describe('Flying Stars', () => {
  test('a facing near a boundary shows both charts', async () => {
    await openCompass();

    await enterBuilding('2019', '172');

    expect(screen.getByText(/At 173° the stars move/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^North: .* Mountain star 8, water star 8/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^South: .* Mountain star 8, water star 8/)).toBeOnTheScreen();
  });

  test('a boundary year asks on which side of Lichun the building was finished', async () => {
    await openCompass();
    await enterBuilding('2024', '180');

    await pressControl('Before that day', 'radio');

    expect(screen.getByText('Period 8')).toBeOnTheScreen();
  });

  test('invalid input shows an error at each field', async () => {
    await openCompass();

    await enterBuilding('9999', '400');

    expect(screen.getByText('Enter a year from 1000 to 2100.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 0 to 360.')).toBeOnTheScreen();
  });

  test('a home needs a name', async () => {
    await openCompass();
    await enterBuilding('2019', '180');

    await saveHome('  ');

    expect(screen.getByText(t('compass:homes.nameError'))).toBeOnTheScreen();
  });

  test('leaving a named home unsaved asks for confirmation', async () => {
    await openCompass();
    await enterBuilding('2019', '180');
    await fillField('Name of this home', 'Flat');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a deleted home is no longer listed', async () => {
    await openCompass();
    await enterBuilding('2019', '180');
    await saveHome('Flat');

    await pressControl('Delete home');
    await pressControl('Delete');
    await pressControl('Flying Stars');

    expect(await screen.findByText(t('compass:stars.empty'))).toBeOnTheScreen();
    expect(screen.queryByText('Flat')).toBeNull();
  });

  test('a home saved offline reaches a second device with its rooms', async () => {
    const { account, network } = await openCompass();
    act(() => network.setOnline(false));
    await enterBuilding('2019', '180');
    await pressControl(/^East: /);
    await pressControl('Study', 'checkbox');
    await pressControl('Close');
    await saveHome('Flat');

    act(() => network.setOnline(true));
    const serverHomes = getFirestore().collection(`users/${account.uid}/homes`);
    await waitFor(async () => expect((await serverHomes.get()).size).toBe(1));
    screen.unmount();
    renderApp();
    await acceptWelcome();
    await signIn(account);
    await openTile('compass');
    await pressControl('Flying Stars');
    await pressControl(/^Flat/);

    expect(await screen.findByText('Study · East')).toBeOnTheScreen();
  });
});
