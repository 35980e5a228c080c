import type { KeyValueStorage } from '../services/device';
import { TaskQueue } from '../services/sync/TaskQueue';

/** At most 750 kB in UTF-8. Android cannot read an AsyncStorage value above 2 MB. */
const MAX_CHUNK_LENGTH = 250_000;
const CHUNK_INDEX_PATTERN = /^chunks:([ab]):(\d+)$/;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair cannot be encoded as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Returns the keys of the chunks that storedText refers to; none if it is not a chunk index. */
function getChunkKeys(key: string, storedText: string): string[] {
  const [, slot, chunkCount = 0] = CHUNK_INDEX_PATTERN.exec(storedText) ?? [];
  return Array.from({ length: Number(chunkCount) }, (_, index) => `${key}#${slot}${index}`);
}

/**
 * Stores JSON texts of any length. A long text is split over the keys `{key}#{slot}{index}`, and
 * key holds `chunks:{slot}:{count}`. Writes alternate between slots a and b and set key last, so
 * an interrupted write leaves the previous text intact.
 */
export class ChunkedStorage {
  private readonly taskQueue = new TaskQueue();
  private readonly unwrittenValues = new Map<string, unknown>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFlush: (hasWriteError: boolean) => void,
  ) {}

  /** Resolves to undefined when key is absent. Rejects when the value is unreadable. */
  async readJson(key: string): Promise<unknown> {
    await this.flush();
    if (this.unwrittenValues.has(key)) {
      return this.unwrittenValues.get(key);
    }
    const text = await this.storage.getItem(key);
    if (text === null) {
      return undefined;
    }
    const chunkKeys = getChunkKeys(key, text);
    const chunks = await Promise.all(chunkKeys.map(chunkKey => this.storage.getItem(chunkKey)));
    if (chunks.includes(null)) {
      throw new Error(`A chunk of ${key} is missing`);
    }
    return JSON.parse(chunks.length > 0 ? chunks.join('') : text);
  }

  /** Writes in the background. Only the latest value of a key is serialised. */
  writeJson(key: string, value: unknown): void {
    this.unwrittenValues.set(key, value);
    void this.flush();
  }

  /** Writes every unwritten value. Never rejects: a failed write is retried by the next flush. */
  flush(): Promise<void> {
    return this.taskQueue.runTask(async () => {
      const results = await Promise.allSettled(
        [...this.unwrittenValues].map(async ([key, value]) => {
          await this.writeText(key, JSON.stringify(value));
          if (this.unwrittenValues.get(key) === value) {
            this.unwrittenValues.delete(key);
          }
        }),
      );
      this.onFlush(results.some(({ status }) => status === 'rejected'));
    });
  }

  removeKeys(isRemoved: (key: string) => boolean): Promise<void> {
    return this.taskQueue.runTask(async () => {
      const keys = [...this.unwrittenValues.keys(), ...(await this.storage.getAllKeys())];
      for (const key of keys.filter(isRemoved)) {
        this.unwrittenValues.delete(key);
        await this.storage.removeItem(key);
      }
    });
  }

  private async writeText(key: string, text: string): Promise<void> {
    const previousText = (await this.storage.getItem(key)) ?? '';
    if (text.length <= MAX_CHUNK_LENGTH) {
      await this.storage.setItem(key, text);
    } else {
      const chunks = splitText(text);
      const slot = previousText.startsWith('chunks:a:') ? 'b' : 'a';
      const chunkIndex = `chunks:${slot}:${chunks.length}`;
      for (const [index, chunkKey] of getChunkKeys(key, chunkIndex).entries()) {
        await this.storage.setItem(chunkKey, chunks[index]);
      }
      await this.storage.setItem(key, chunkIndex);
    }
    for (const chunkKey of getChunkKeys(key, previousText)) {
      await this.storage.removeItem(chunkKey);
    }
  }
}
