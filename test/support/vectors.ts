import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Parses a JSON Lines file of test/vectors. */
export function readVectors(fileName: string) {
  const text = readFileSync(path.join(__dirname, '../vectors', fileName), 'utf8');
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
