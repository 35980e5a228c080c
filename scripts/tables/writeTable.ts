import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const DATA_DIRECTORY = join(__dirname, '../../src/data');

/** Writes table as compact JSON to relativePath under src/data. */
export function writeTable(relativePath: string, table: unknown): void {
  const outputPath = join(DATA_DIRECTORY, relativePath);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `${JSON.stringify(table)}\n`);
}
