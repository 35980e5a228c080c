import { createSeededAccount } from '../../dev/seedAccount';
import {
  CASTING_COUNT,
  LEDGER_ENTRY_COUNT,
  LONGEST_QUESTION,
  PERSON_COUNT,
  seedLargeAccount,
} from '../../dev/seedLargeAccount';
import { expect, test } from './fixtures';

let account;

async function countRenderedRows(app, text) {
  const rows = app.page.getByText(text, { exact: true });
  await rows.first().waitFor();
  return rows.count();
}

test.beforeAll(async () => {
  account = await createSeededAccount({ openingHiddenUntil: '2099-01-01' });
  await seedLargeAccount(account.uid);
});

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.acceptWelcome();
  await app.signIn(account);
});

test('the casting history of a large account is virtualised', async ({ app }) => {
  await app.openTile('iching');
  await app.pressControl(app.t('iching:history.title'));

  expect(await countRenderedRows(app, LONGEST_QUESTION)).toBeLessThan(CASTING_COUNT / 10);
});

test('the people list of a large account is virtualised', async ({ app }) => {
  await app.openTab('MeTab');
  await app.pressText(app.t('account:me.people'));

  expect(await countRenderedRows(app, /^Person \d+$/)).toBeLessThan(PERSON_COUNT);
});

test('the ledger of a large account is paginated', async ({ app }) => {
  await app.openTile('points');

  expect(await countRenderedRows(app, app.t('points:ledger.reasons.ad'))).toBeLessThan(
    LEDGER_ENTRY_COUNT / 10,
  );
});
