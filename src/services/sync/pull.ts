import { COLLECTION_NAMES, type CollectionName } from '../../features/records';
import type { AccountApi } from '../firebase/AccountApi';
import { addDailyAwards } from './pointClaims';
import { applyChanges } from './recordViews';
import type { AccountStores } from './state';

async function pullCollection(
  api: AccountApi,
  stores: AccountStores,
  collectionName: CollectionName,
): Promise<void> {
  const store = stores.collections[collectionName];
  const { changes, cursor, hasMore } = await api.fetchChanges(
    collectionName,
    store.getState().cursor,
  );
  if (changes.length > 0) {
    store.setState(({ records }) => ({ records: applyChanges(records, changes), cursor }));
  }
  if (hasMore) {
    await pullCollection(api, stores, collectionName);
  } else if (!store.getState().hasPulled) {
    store.setState({ hasPulled: true });
  }
}

async function pullDailyAwards(
  api: AccountApi,
  stores: AccountStores,
  today: string,
): Promise<void> {
  const awards = await api.fetchDailyAwards(today);
  stores.account.setState(({ dailyAwards }) => ({
    dailyAwards: addDailyAwards(dailyAwards, awards),
  }));
}

/** Stores what changed on the server since the last pull, and the awards dated today. */
export async function pullChanges(
  api: AccountApi,
  stores: AccountStores,
  today: string,
): Promise<void> {
  const pulls = [
    pullDailyAwards(api, stores, today),
    ...COLLECTION_NAMES.map(collectionName => pullCollection(api, stores, collectionName)),
  ];
  // A pull that outlived this call could overwrite the result of a later push with older data.
  await Promise.allSettled(pulls);
  await Promise.all(pulls);
}
