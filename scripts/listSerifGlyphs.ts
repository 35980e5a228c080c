import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/** Source files and the tables of classical text. Place names and people's names use the system font. */
const SERIF_TEXT_PATH =
  /^(features|components|screens)\/(?!places\/|text\/|.*\.test\.).*\.tsx?$|^data\/(zhouyi|almanac).*\.json$/;
const CHINESE_CHARACTER = /[\p{Script=Han}\u3001-\u3011\uff01-\uff1f]/gu;

export const PINYIN_CHARACTERS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 ·-–,.?’“”āáǎàēéěèīíǐìōóǒòūúǔùüǖǘǚǜńňǹḿ';

/** Returns the Chinese characters that the serif font must contain, sorted. */
export function listSerifGlyphs(): string[] {
  const glyphs = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => SERIF_TEXT_PATH.test(filePath))
    .flatMap(
      filePath =>
        readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').match(CHINESE_CHARACTER) ?? [],
    );
  return [...new Set(glyphs)].sort();
}
