import { randomUUID } from 'node:crypto';

import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { getUserCollection } from '../../functions/src/documents';
import { runAccountTransaction } from '../../functions/src/ledger';
import {
  beginReading,
  finishReading,
  getAttemptCounterRef,
} from '../../functions/src/readings/readingTransactions';
import { PHOTO_READING_KINDS } from '../../src/features/readings';
import { BLANK_PHOTO } from '../fakes/blankPhoto';
import { renderPhoto } from '../support/generatedPhotos';
import { createTestUser, expectRefusal, getUtcDate } from './createTestUser';

async function createRequest(overrides = {}) {
  return {
    kind: 'face' as const,
    image: (await renderPhoto('face')).toString('base64'),
    language: 'en',
    requestId: randomUUID(),
    expiresAt: Date.now() + 100_000,
    ...overrides,
  };
}

async function submitReading(user, overrides = {}) {
  return user.callFunction('submitReading', await createRequest(overrides));
}

async function beginAttempt({ uid }) {
  const request = await createRequest();
  return runAccountTransaction(uid, account => beginReading(account, request));
}

async function readDocuments({ uid }, collectionName) {
  return (await getUserCollection(uid, collectionName).get()).docs.map(document => document.data());
}

async function expectBalance({ uid }, pointBalance) {
  expect(await readLedgerSummary(uid)).toMatchObject({ pointBalance, ledgerSum: pointBalance });
}

afterEach(() => jest.restoreAllMocks());

describe('a successful reading', () => {
  test.each(PHOTO_READING_KINDS)(
    'of a %s returns the text, the overlay and the new balance',
    async kind => {
      const user = await createTestUser({ pointBalance: 150 });

      const response = await submitReading(user, {
        kind,
        image: (await renderPhoto(kind)).toString('base64'),
      });

      expect(response).toMatchObject({
        reading: { status: 'done', text: expect.stringContaining('entertainment') },
        overlay: { aspectRatio: 0.75 },
        pointBalance: 50,
      });
    },
  );

  test('is debited in the ledger', async () => {
    const user = await createTestUser({ pointBalance: 100 });

    await submitReading(user);

    expect(await readDocuments(user, 'pointEntries')).toContainEqual(
      expect.objectContaining({ delta: -100, reason: 'reading' }),
    );
    await expectBalance(user, 0);
  });

  test('stores its text and nothing of the photo', async () => {
    const user = await createTestUser({ pointBalance: 100 });

    const { reading } = await submitReading(user);

    expect(await readDocuments(user, 'readings')).toEqual([
      {
        kind: 'face',
        input: 'photo',
        language: 'en',
        status: 'done',
        text: reading.text,
        failureReason: null,
        createdAt: expect.anything(),
        updatedAt: expect.anything(),
      },
    ]);
  });

  test('is written in the requested language', async () => {
    const user = await createTestUser({ pointBalance: 100 });

    const { reading } = await submitReading(user, { language: 'zh-Hans' });

    expect(reading.text).toContain('仅供文化参考与娱乐');
  });

  test('costs a member nothing', async () => {
    const user = await createTestUser({ pointBalance: 40, isMember: true });

    const { reading } = await submitReading(user);

    expect(reading.status).toBe('done');
    await expectBalance(user, 40);
  });
});

describe('the balance is unchanged by', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser({ pointBalance: 100 });
  });

  test('a photo that needs a retake', async () => {
    const { reading } = await submitReading(user, { image: BLANK_PHOTO.base64 });

    expect(reading).toEqual({
      status: 'failed',
      failureReason: 'no_face',
      text: expect.stringContaining('Please retake'),
    });
    await expectBalance(user, 100);
  });

  test('a file that is not a JPEG', async () => {
    const result = submitReading(user, { image: Buffer.from('plain text').toString('base64') });

    await expect(result).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
      details: { reason: 'not_jpeg' },
    });
    await expectBalance(user, 100);
  });

  test('a failure during analysis, which marks the reading as failed', async () => {
    const image = (await renderPhoto('face')).subarray(0, 10_000).toString('base64');

    await expectRefusal(submitReading(user, { image }), 'corrupt_file');

    expect(await readDocuments(user, 'readings')).toMatchObject([{ status: 'failed', text: null }]);
    await expectBalance(user, 100);
  });

  test('a request that arrives expired', async () => {
    await expectRefusal(submitReading(user, { expiresAt: Date.now() - 1 }), 'request_expired');

    await expectBalance(user, 100);
  });

  test('a request that expires during analysis', async () => {
    const request = await createRequest({ expiresAt: Date.now() - 1 });
    const reading = { status: 'done', text: 'A Wood face', failureReason: null } as const;

    const result = runAccountTransaction(user.uid, account =>
      finishReading(account, request, { reading, overlay: null }),
    );

    await expectRefusal(result, 'request_expired');
    await expectBalance(user, 100);
  });
});

describe('a repeated requestId', () => {
  const requestId = randomUUID();
  let user;

  beforeEach(async () => {
    user = await createTestUser({ pointBalance: 200 });
  });

  test('returns the first reading and is charged once', async () => {
    const first = await submitReading(user, { requestId });

    const second = await submitReading(user, { requestId });

    expect(second.reading).toEqual(first.reading);
    await expectBalance(user, 100);
  });

  test('is charged once when both requests run concurrently', async () => {
    await Promise.all([submitReading(user, { requestId }), submitReading(user, { requestId })]);

    await expectBalance(user, 100);
  });

  test('gives no free reading after the first one is deleted', async () => {
    await submitReading(user, { requestId });
    await getUserCollection(user.uid, 'readings').doc(requestId).delete();

    await expectRefusal(submitReading(user, { requestId }), 'already_claimed');
  });
});

test('a balance below the price is refused before any reading is written', async () => {
  const user = await createTestUser({ pointBalance: 99 });

  await expectRefusal(submitReading(user), 'insufficient_points');

  expect(await readDocuments(user, 'readings')).toEqual([]);
});

test('two concurrent readings cannot spend the same points', async () => {
  const user = await createTestUser({ pointBalance: 100 });

  const results = await Promise.allSettled([submitReading(user), submitReading(user)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expectBalance(user, 0);
});

test('the attempt after the last one of the day is refused, even for a member', async () => {
  const user = await createTestUser({ isMember: true });
  await getAttemptCounterRef(user.uid).set({ utcDate: getUtcDate(), attemptCount: 99 });
  // The transactions run in this process, where the date can be fixed.
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(getUtcDate()));
  await beginAttempt(user);

  await expectRefusal(beginAttempt(user), 'daily_limit');
});

test("yesterday's attempts do not count towards the daily limit", async () => {
  const user = await createTestUser({ isMember: true });
  await getAttemptCounterRef(user.uid).set({ utcDate: getUtcDate(-1), attemptCount: 100 });

  expect((await submitReading(user)).reading.status).toBe('done');
});

test.each([{ kind: 'name' }, { requestId: 'readings/other' }, { image: null }])(
  'a request with %j is invalid',
  async overrides => {
    const user = await createTestUser({ pointBalance: 100 });

    await expect(submitReading(user, overrides)).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
    });
  },
);
