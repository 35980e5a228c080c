import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readLedgerSummary, readUserDocument } from '../../dev/emulatorAdmin';
import { getUserCollection } from '../../functions/src/documents';
import { openTile, pressControl, relaunchApp, renderSignedInApp, t } from '../support/renderApp';

const CHECK_IN_LABEL = 'Check in · +10';
const WATCH_AD_LABEL = 'Watch an ad · +20';
const BUY_PACK_LABEL = 'Buy: 100 points, $0.99';

async function openPoints(serviceOverrides = {}) {
  const app = await renderSignedInApp({ pointBalance: 50 }, serviceOverrides);
  await openTile('points');
  await screen.findByText(t('points:ledger.reasons.profile'));
  return app;
}

function waitForBalance(expectedText) {
  return waitFor(() => expect(screen.getByTestId('point-balance')).toHaveTextContent(expectedText));
}

describe('earning', () => {
  test('a second check-in on the same day is refused and leaves the balance unchanged', async () => {
    const { account } = await renderSignedInApp({ pointBalance: 50 });
    await pressControl(CHECK_IN_LABEL);
    await screen.findByRole('button', { name: 'Points: 60' });

    fireEvent.press(screen.getByRole('button', { name: 'Checked in today', disabled: true }));

    expect(screen.getByRole('button', { name: 'Points: 60' })).toBeOnTheScreen();
    expect(await act(() => readLedgerSummary(account.uid))).toMatchObject({
      pointBalance: 60,
      ledgerSum: 60,
    });
  });

  test('after five ads the button is disabled with a limit notice', async () => {
    const { services } = await openPoints();
    for (const remainingCount of [4, 3, 2, 1, 0]) {
      await pressControl(WATCH_AD_LABEL);
      await screen.findByText(`Left today: ${remainingCount} of 5`);
    }
    await waitForBalance('150');

    fireEvent.press(screen.getByRole('button', { name: WATCH_AD_LABEL, disabled: true }));

    expect(await screen.findByText(t('points:ads.limit'))).toBeOnTheScreen();
    expect(services.ads.shownAdCount).toBe(5);
  });

  test('an unfinished ad does not count towards the daily limit', async () => {
    const { services } = await openPoints();
    services.ads.result = 'failed';

    await pressControl(WATCH_AD_LABEL);

    await screen.findByText(t('points:ads.failed'));
    expect(screen.getByText('Left today: 5 of 5')).toBeOnTheScreen();
  });

  test('an offline check-in shows as pending until the connection returns', async () => {
    const { services } = await openPoints();
    act(() => services.network.setOnline(false));

    await pressControl(CHECK_IN_LABEL);
    await screen.findByText('+10 pending');
    act(() => services.network.setOnline(true));

    await waitForBalance('60');
    expect(screen.queryByText('+10 pending')).toBeNull();
  });

  test('the invite code can be copied and shared', async () => {
    const { account, services } = await openPoints();

    await pressControl('Copy');
    await pressControl('Share');

    expect(services.copyText).toHaveBeenCalledWith(account.referralCode);
    expect(services.sharing.texts).toEqual([expect.stringContaining(account.referralCode)]);
  });
});

describe('the shop', () => {
  test.each(['cancelled', 'failed'])(
    'a %s purchase is reported and adds no points',
    async status => {
      const { services } = await openPoints();
      services.billingStore.purchaseStatus = status;

      await pressControl(BUY_PACK_LABEL);

      await screen.findByText(t(`points:purchase.${status}`));
      expect(screen.getByTestId('point-balance')).toHaveTextContent('50');
    },
  );

  test('a pending purchase that the store approves is granted at the next launch', async () => {
    const { services } = await openPoints();
    const { billingStore } = services;
    billingStore.purchaseStatus = 'pending';
    await pressControl(BUY_PACK_LABEL);
    await screen.findByText(t('points:purchase.pending'));

    billingStore.approvePendingPurchases();
    await relaunchApp(services, { billingStore });

    expect(await screen.findByRole('button', { name: 'Points: 150' })).toBeOnTheScreen();
  });

  test('a renewed membership is extended at the next launch', async () => {
    const { account, services } = await openPoints();
    const { billingStore, clock } = services;
    await pressControl('Buy: Monthly, $4.99');
    await screen.findByText(t('points:purchase.purchased'));
    const renewedExpiryMs = Date.parse('2099-03-01T12:00Z');

    clock.advanceDays(31);
    billingStore.renewMembership(renewedExpiryMs);
    await relaunchApp(services, { billingStore });
    await openTile('points');

    await screen.findByText('Member until 1 March 2099');
    const { membershipUntil } = await act(() => readUserDocument(account.uid));
    expect(membershipUntil.toMillis()).toBe(renewedExpiryMs);
  });

  test('Restore grants a membership that only the store knows about', async () => {
    const { account, services } = await openPoints();
    await services.billingStore.purchase('membership_yearly', account.accountToken);

    await pressControl(t('points:restore.action'));

    await screen.findByText(t('points:restore.done'));
    expect(screen.getByText(t('points:membership.activeTitle'))).toBeOnTheScreen();
  });
});

test.each([WATCH_AD_LABEL, BUY_PACK_LABEL])(
  'offline, "%s" shows the offline message',
  async label => {
    const { services } = await openPoints();
    act(() => services.network.setOnline(false));

    await pressControl(label);

    expect(await screen.findByText(t('account:errors.offline'))).toBeOnTheScreen();
  },
);

test('without a store or an ad network those sections are absent', async () => {
  await openPoints({ billingStore: null, ads: null });

  expect(screen.queryByText(t('points:shop.title'))).toBeNull();
  expect(screen.queryByText(t('points:ads.title'))).toBeNull();
  expect(screen.getByText(t('points:invite.title'))).toBeOnTheScreen();
});

test('the history loads its next page at the end of the list', async () => {
  const { account } = await renderSignedInApp({ pointBalance: 50 });
  const entries = getUserCollection(account.uid, 'pointEntries');
  const entry = { delta: 20, reason: 'ad', createdAt: new Date() };
  await act(() => Promise.all(Array.from({ length: 40 }, () => entries.add(entry))));
  await openTile('points');
  await screen.findAllByText(t('points:ledger.reasons.ad'));
  expect(screen.getByTestId('ledger').props.data).toHaveLength(30);

  fireEvent(screen.getByTestId('ledger'), 'endReached');

  await waitFor(() => expect(screen.getByTestId('ledger').props.data).toHaveLength(41));
});
