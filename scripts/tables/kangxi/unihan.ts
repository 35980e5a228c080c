/** Reads the Unihan database of Debian's unicode-data 15.0, which has the kRSKangXi field. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const UNICODE_DIRECTORY = '/usr/share/unicode';

/** Converts "U+4E00" or "4E00" to its character. */
export function parseCodePoint(text: string): string {
  return String.fromCodePoint(parseInt(text.replace('U+', ''), 16));
}

/** Returns the space-separated values of fieldName by character. */
export function readUnihanField(fileName: string, fieldName: string): Map<string, string[]> {
  const text = execFileSync('bzcat', [join(UNICODE_DIRECTORY, `Unihan_${fileName}.txt.bz2`)], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const rows = text.matchAll(new RegExp(`^(U\\+\\w+)\\t${fieldName}\\t(.+)$`, 'gm'));
  return new Map(
    [...rows].map(([, codePoint, value]) => [parseCodePoint(codePoint), value.split(' ')]),
  );
}

/** Returns the 214 Kangxi radicals as unified ideographs, without their simplified variants. */
export function readRadicals(): string[] {
  const text = readFileSync(join(UNICODE_DIRECTORY, 'CJKRadicals.txt'), 'utf8');
  return [...text.matchAll(/^\d+; \w+; (\w+)$/gm)].map(([, codePoint]) =>
    parseCodePoint(codePoint),
  );
}
