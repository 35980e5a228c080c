import fc from 'fast-check';

import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { getUserCollection } from '../../functions/src/documents';
import { createReceipt } from './createReceipt';
import { createTestUser, getUtcDate } from './createTestUser';

/** variant has few values, so a sequence repeats requests as well as making new ones. */
const OPERATIONS = {
  checkIn: (user, variant) =>
    user.claimPoints({ reason: 'checkin', localDate: getUtcDate(-variant) }),
  claimAd: (user, variant) =>
    user.claimPoints({ reason: 'ad', localDate: getUtcDate(), requestId: `ad-${variant}` }),
  claimProfile: user => user.claimPoints({ reason: 'profile' }),
  buyPack: (user, variant) =>
    user.verifyPurchase(createReceipt(user, { transactionId: `${user.uid}-${variant}` })),
  unlockNatal: user => user.spendPoints({ reportKey: 'natal_self' }),
  unlockAnnual: (user, variant) => user.spendPoints({ reportKey: `annual_self_${2027 + variant}` }),
  unlockExpired: user => user.spendPoints({ reportKey: 'annual_self_2040', expiresAt: 0 }),
  editProfile: (user, variant) =>
    getUserCollection(user.uid, 'profiles')
      .doc('self')
      .update({ birthTime: `0${variant}:30` }),
};

function ignoreRefusal(error) {
  if (error.status !== 'FAILED_PRECONDITION') {
    throw error;
  }
}

test('after every operation the balance equals the ledger sum and is not negative', async () => {
  const operation = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(2));
  const sequence = fc.array(operation, { minLength: 8, maxLength: 14 });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 90, 100, 250),
      sequence,
      async (initialBalance, operations) => {
        const user = await createTestUser({ pointBalance: initialBalance });
        for (const [name, variant] of operations) {
          await OPERATIONS[name](user, variant).catch(ignoreRefusal);

          const { pointBalance, ledgerSum } = await readLedgerSummary(user.uid);
          expect(pointBalance).toBe(ledgerSum);
          expect(pointBalance).toBeGreaterThanOrEqual(0);
        }
      },
    ),
    { seed: 60, numRuns: 15 },
  );
});
