import { FieldValue } from 'firebase-admin/firestore';
import { createSeededAccount, SEED_PROFILE } from '../../dev/seedAccount';
import { getUserCollection } from '../../functions/src/documents';
import { getLocalDate } from '../../src/services/device';
import { readServerRecord } from './records';
import { createSignedInDevice, signInOnNewDevice } from './TestDevice';

describe('daily claims', () => {
  test('points earned offline are pending until they sync', async () => {
    const { device } = await createSignedInDevice();
    device.disconnect();

    device.local.checkIn();
    device.local.claimAdReward();
    expect(device.local.getPointSummary()).toEqual({
      pointBalance: 0,
      pendingPoints: 30,
      hasCheckedInToday: true,
      adCountToday: 1,
    });
    await device.reconnect();

    expect(device.local.getPointSummary()).toEqual({
      pointBalance: 30,
      pendingPoints: 0,
      hasCheckedInToday: true,
      adCountToday: 1,
    });
  });

  test("yesterday's offline check-in syncs today beside today's", async () => {
    const { device } = await createSignedInDevice();
    device.disconnect();
    device.services.clock.advanceDays(-1);
    device.local.checkIn();
    device.services.clock.advanceDays(1);

    device.local.checkIn();
    await device.reconnect();

    expect(device.local.getPointSummary().pointBalance).toBe(20);
  });

  test('a queued check-in keeps its date when the time zone changes', async () => {
    const { account, device } = await createSignedInDevice();
    const { clock } = device.services;
    device.disconnect();
    clock.utcOffsetMin = 14 * 60;
    const checkInDate = getLocalDate(clock);
    device.local.checkIn();

    clock.utcOffsetMin = -10 * 60;
    await device.reconnect();

    expect(
      await readServerRecord(account.uid, 'pointEntries', `checkin_${checkInDate}`),
    ).toMatchObject({ delta: 10 });
  });

  test('returning to a claimed date by a time zone change awards nothing', async () => {
    const { device } = await createSignedInDevice();

    for (const utcOffsetHours of [-10, 14, -10]) {
      device.services.clock.utcOffsetMin = utcOffsetHours * 60;
      device.local.checkIn();
      await device.syncNow();
    }

    expect(device.local.getPointSummary()).toMatchObject({
      pointBalance: 20,
      hasCheckedInToday: true,
    });
  });

  test('a check-in made with the clock in the future is refused with a notice', async () => {
    const { device } = await createSignedInDevice();
    device.services.clock.advanceDays(3);

    device.local.checkIn();
    await device.syncNow();

    expect(device.local.getPointSummary()).toMatchObject({ pointBalance: 0, pendingPoints: 0 });
    expect(device.account.stores.account.getState().claimRefusal).toBe('date_out_of_range');
  });

  test('offline check-ins on two devices award once', async () => {
    const { account, device } = await createSignedInDevice();
    const otherDevice = await signInOnNewDevice(account);
    otherDevice.disconnect();

    otherDevice.local.checkIn();
    device.local.checkIn();
    await device.syncNow();
    await otherDevice.reconnect();

    expect(otherDevice.local.getPointSummary()).toMatchObject({
      pointBalance: 10,
      pendingPoints: 0,
    });
  });

  test("a second device knows today's check-in and ad count", async () => {
    const { account, device } = await createSignedInDevice();
    device.local.checkIn();
    device.local.claimAdReward();
    await device.syncNow();

    const otherDevice = await signInOnNewDevice(account);

    expect(otherDevice.local.getPointSummary()).toMatchObject({
      hasCheckedInToday: true,
      adCountToday: 1,
    });
  });
});

describe('the profile claim', () => {
  test('a profile that is saved and edited offline is awarded once', async () => {
    const { device } = await createSignedInDevice({ hasProfile: false });
    device.disconnect();

    device.local.saveRecord('profiles', 'self', SEED_PROFILE);
    device.local.saveRecord('profiles', 'self', { ...SEED_PROFILE, name: 'Mei Lin' });
    await device.reconnect();

    expect(device.local.getPointSummary()).toMatchObject({ pointBalance: 50, pendingPoints: 0 });
  });

  test('a stored profile without an award is claimed at startup', async () => {
    const account = await createSeededAccount({ hasProfile: false });
    await getUserCollection(account.uid, 'profiles')
      .doc('self')
      .set({ ...SEED_PROFILE, updatedAt: FieldValue.serverTimestamp() });

    const device = await signInOnNewDevice(account);
    await device.syncNow();

    expect(device.local.getPointSummary().pointBalance).toBe(50);
  });

  test('the referral code typed at sign-in survives a relaunch before the first profile write', async () => {
    const { referralCode } = await createSeededAccount();
    const { device } = await createSignedInDevice({ hasProfile: false });
    device.controller.session.setState({ referralCode });
    await device.relaunch();

    device.local.saveRecord('profiles', 'self', SEED_PROFILE);
    await device.syncNow();

    expect(device.local.getPointSummary().pointBalance).toBe(150);
    expect(device.account.stores.account.getState().referralStatus).toBe('applied');
  });

  test('an unknown referral code is reported and can be corrected', async () => {
    const inviter = await createSeededAccount();
    const { device } = await createSignedInDevice({ hasProfile: false });
    device.controller.session.setState({ referralCode: 'MISTYPED' });
    device.local.saveRecord('profiles', 'self', SEED_PROFILE);
    await device.syncNow();
    expect(device.account.stores.account.getState().referralStatus).toBe('unknown_code');

    device.local.submitReferralCode(inviter.referralCode);
    await device.syncNow();

    expect(device.local.getPointSummary().pointBalance).toBe(150);
  });
});
