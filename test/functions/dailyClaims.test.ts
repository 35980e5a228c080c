import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { createTestUser, expectRefusal, getUtcDate } from './createTestUser';

let user;

beforeEach(async () => {
  user = await createTestUser({ hasProfile: false });
});

function checkIn(dayOffset = 0) {
  return user.claimPoints({ reason: 'checkin', localDate: getUtcDate(dayOffset) });
}

function claimAd(requestId, dayOffset = 0) {
  return user.claimPoints({ reason: 'ad', localDate: getUtcDate(dayOffset), requestId });
}

describe('check-in', () => {
  test('a second claim for the same date is refused and leaves the balance unchanged', async () => {
    await checkIn();

    await expectRefusal(checkIn(), 'already_claimed');
    expect(await readLedgerSummary(user.uid)).toEqual({
      pointBalance: 10,
      ledgerSum: 10,
      entryCount: 1,
    });
  });

  test('concurrent claims award once', async () => {
    const results = await Promise.allSettled([checkIn(), checkIn()]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await readLedgerSummary(user.uid)).toMatchObject({ pointBalance: 10, ledgerSum: 10 });
  });

  test("yesterday's claim is accepted after today's", async () => {
    await checkIn();

    await expect(checkIn(-1)).resolves.toEqual({ pointBalance: 20 });
  });

  test.each([
    ['in the future in every time zone', 2],
    ['older than the claim window', -32],
  ])('a date %s is refused', async (_description, dayOffset) => {
    await expectRefusal(checkIn(dayOffset), 'date_out_of_range');
  });
});

describe('ad reward', () => {
  test('a retry after a lost response awards nothing more', async () => {
    await claimAd('first');

    await expect(claimAd('first')).resolves.toEqual({ pointBalance: 20 });
  });

  describe('at the daily limit', () => {
    beforeEach(async () => {
      for (const requestId of ['a', 'b', 'c', 'd', 'e']) {
        await claimAd(requestId);
      }
    });

    test('a further claim is refused', async () => {
      await expectRefusal(claimAd('f'), 'daily_limit');
    });

    test('a claim for another date is accepted', async () => {
      await expect(claimAd('f', -1)).resolves.toEqual({ pointBalance: 120 });
    });
  });
});
