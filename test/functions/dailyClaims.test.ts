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

async function claimAds(adCount) {
  for (let adIndex = 0; adIndex < adCount; adIndex++) {
    await claimAd(`ad-${adIndex}`);
  }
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

  test('concurrent claims for the last reward of the day award once', async () => {
    await claimAds(4);

    await Promise.allSettled([claimAd('first'), claimAd('second')]);

    expect(await readLedgerSummary(user.uid)).toMatchObject({ pointBalance: 100, entryCount: 5 });
  });

  describe('at the daily limit', () => {
    beforeEach(() => claimAds(5));

    test('a further claim is refused', async () => {
      await expectRefusal(claimAd('further'), 'daily_limit');
    });

    test('a claim for another date is accepted', async () => {
      await expect(claimAd('further', -1)).resolves.toEqual({ pointBalance: 120 });
    });
  });
});
