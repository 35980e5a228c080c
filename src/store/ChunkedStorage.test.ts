import { FakeStorage } from '../../test/fakes/fakeDevice';
import { ChunkedStorage } from './ChunkedStorage';

const LONG_TEXT = '甲子'.repeat(300_000);

let storage;

beforeEach(() => {
  storage = new FakeStorage();
});

async function writeValue(value) {
  const chunkedStorage = new ChunkedStorage(storage, () => {});
  chunkedStorage.writeJson('key', value);
  await chunkedStorage.flush();
}

function readValue() {
  return new ChunkedStorage(storage, () => {}).readJson('key');
}

test('a long value is split and read back whole', async () => {
  await writeValue(LONG_TEXT);

  expect(storage.values.get('key')).toBe('chunks:a:3');
  expect(await readValue()).toBe(LONG_TEXT);
});

test('no chunk ends inside a surrogate pair', async () => {
  await writeValue('𠮷'.repeat(300_000));

  expect([...storage.values.values()].every(value => value.isWellFormed())).toBe(true);
});

test('replacing a long value removes its chunks', async () => {
  await writeValue(LONG_TEXT);

  await writeValue('short');

  expect([...storage.values.keys()]).toEqual(['key']);
});

test('a write that fails after its first chunk leaves the previous value readable', async () => {
  await writeValue(LONG_TEXT);
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(async (key, value) => storage.values.set(key, value))
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await writeValue('乙丑'.repeat(300_000));

  expect(await readValue()).toBe(LONG_TEXT);
});

test('a value with a missing chunk is unreadable', async () => {
  await writeValue(LONG_TEXT);

  storage.values.delete('key#a1');

  await expect(readValue()).rejects.toThrow('A chunk of key is missing');
});

test('consecutive changes to one key are written once', async () => {
  const chunkedStorage = new ChunkedStorage(storage, () => {});
  const setItemSpy = jest.spyOn(storage, 'setItem');

  chunkedStorage.writeJson('key', 1);
  chunkedStorage.writeJson('key', 2);
  await chunkedStorage.flush();

  expect(setItemSpy.mock.calls).toEqual([['key', '2']]);
});
