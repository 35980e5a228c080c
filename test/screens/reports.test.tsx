import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { seedProfiles } from '../../dev/seedProfiles';
import { getUserCollection } from '../../functions/src/documents';
import { openTab, pressControl, relaunchApp, renderSignedInApp, t } from '../support/renderApp';
import { injectFault } from '../sync/networkFaults';

const UNLOCK_LABEL = 'Unlock · 100 points';
const CONFIRM_LABEL = 'Spend 100 points';
const FREE_TEXT = t('reports:natal.dayMaster.metal');
const PAID_TEXT = t('reports:natal.cycles.friend');

async function openNatalReport() {
  await openTab('MeTab');
  fireEvent.press(await screen.findByText(t('account:me.reports')));
  fireEvent.press(await screen.findByText(t('reports:catalogue.natalTitle')));
  await screen.findByText(FREE_TEXT);
}

async function renderNatalReport(seedOptions) {
  const app = await renderSignedInApp(seedOptions);
  await openNatalReport();
  return app;
}

async function confirmUnlock() {
  await pressControl(UNLOCK_LABEL);
  await pressControl(CONFIRM_LABEL);
}

function readServerState({ uid }) {
  return act(async () => ({
    pointBalance: (await readLedgerSummary(uid)).pointBalance,
    unlockCount: (await getUserCollection(uid, 'reportUnlocks').get()).size,
  }));
}

test('with 40 points, a non-member gets the insufficient-points prompt and no unlock', async () => {
  const { account } = await renderNatalReport({ pointBalance: 40 });

  expect(screen.getByText('You need 60 more points to open this report.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Locked: Career')).toBeOnTheScreen();
  expect(screen.queryByText(PAID_TEXT)).toBeNull();

  await pressControl('Earn points');

  expect(await screen.findByTestId('point-balance')).toHaveTextContent('40');
  expect(await readServerState(account)).toEqual({ pointBalance: 40, unlockCount: 0 });
});

test('cancelling the confirmation spends nothing', async () => {
  const { account } = await renderNatalReport({ pointBalance: 100 });

  await pressControl(UNLOCK_LABEL);
  await pressControl('Cancel');

  expect(await readServerState(account)).toEqual({ pointBalance: 100, unlockCount: 0 });
  expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeEnabled();
});

test('a report unlocked for 100 points is readable after an offline relaunch', async () => {
  const { account, services } = await renderNatalReport({ pointBalance: 140 });
  await confirmUnlock();
  await screen.findByText(PAID_TEXT);
  expect(await readServerState(account)).toEqual({ pointBalance: 40, unlockCount: 1 });

  act(() => services.network.setOnline(false));
  await relaunchApp(services);
  await openNatalReport();

  expect(screen.getByText(PAID_TEXT)).toBeOnTheScreen();
});

test('a member unlocks without spending points', async () => {
  const { account } = await renderNatalReport({ pointBalance: 40, isMember: true });

  await pressControl('Unlock with membership');

  await screen.findByText(PAID_TEXT);
  expect(await readServerState(account)).toEqual({ pointBalance: 40, unlockCount: 1 });
});

test('offline, unlocking shows the offline message', async () => {
  const { services } = await renderNatalReport({ pointBalance: 100 });
  act(() => services.network.setOnline(false));

  await confirmUnlock();

  expect(await screen.findByText(t('account:errors.offline'))).toBeOnTheScreen();
  expect(screen.queryByText(PAID_TEXT)).toBeNull();
});

test('a request that expires shows progress and then the timeout message', async () => {
  await renderNatalReport({ pointBalance: 100 });
  const error = { status: 'FAILED_PRECONDITION', details: { reason: 'request_expired' } };
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  void injectFault('spendPoints', () => response);

  await confirmUnlock();
  await screen.findByRole('button', { name: t('reports:unlock.pending'), busy: true });
  resolveResponse(Response.json({ error }, { status: 400 }));

  expect(await screen.findByText(t('account:errors.timeout'))).toBeOnTheScreen();
});

test('after a birth edit, the report keeps the unlocked chart until a free refresh', async () => {
  const { account, services } = await renderNatalReport({ pointBalance: 100 });
  await confirmUnlock();
  await screen.findByText(PAID_TEXT);
  await act(() => seedProfiles(account.uid, { self: { birthDate: '1990-06-16' } }));
  await relaunchApp(services);
  await openNatalReport();

  await pressControl('Update for free');
  expect(screen.getByText(FREE_TEXT, { includeHiddenElements: true })).toBeTruthy();
  const dialog = within(await screen.findByTestId('dialog'));
  expect(dialog.getByText(/Free updates left afterwards: 1/)).toBeOnTheScreen();
  fireEvent.press(dialog.getByText('Update for free'));

  await screen.findByText(t('reports:natal.dayMaster.water'));
  expect(await readServerState(account)).toEqual({ pointBalance: 0, unlockCount: 1 });
});
