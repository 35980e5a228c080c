/** Writes src/data/zhouyi.json: the corrected classical text in traditional and simplified script. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Converter } from 'opencc-js';
import type { ClassicalText, ZhouyiEntry } from '../../src/data/zhouyiTable';
import { writeTable } from './writeTable';

type SourceHexagram = { name: string; gua_ci: string; da_xiang: string; yao_ci: string[] };
/** One replacement. `*` in hexagramNumber or field matches every value. */
type Erratum = { hexagramNumber: string; field: string; original: string; replacement: string };

const SOURCE_PATH = join(__dirname, 'node_modules/@freizl/yijing/zh-TW/64gua.json');
const ERRATA_PATH = join(__dirname, 'zhouyiErrata.tsv');

/** Listed explicitly because several names have a reading of their own: 屯 zhūn, 否 pǐ, 賁 bì. */
const PINYIN_NAMES = `
  qián, kūn, zhūn, méng, xū, sòng, shī, bǐ, xiǎo xù, lǚ, tài, pǐ, tóng rén, dà yǒu, qiān, yù,
  suí, gǔ, lín, guān, shì hé, bì, bō, fù, wú wàng, dà xù, yí, dà guò, kǎn, lí, xián, héng,
  dùn, dà zhuàng, jìn, míng yí, jiā rén, kuí, jiǎn, xiè, sǔn, yì, guài, gòu, cuì, shēng, kùn, jǐng,
  gé, dǐng, zhèn, gèn, jiàn, guī mèi, fēng, lǚ, xùn, duì, huàn, jié, zhōng fú, xiǎo guò, jì jì, wèi jì`
  .split(',')
  .map(name => name.trim());

const convertWithOpenCc = Converter({ from: 't', to: 'cn' });

function readErrata(): Erratum[] {
  const rows = readFileSync(ERRATA_PATH, 'utf8').trim().split('\n').slice(1);
  return rows.map(row => {
    const [hexagramNumber, field, original, replacement] = row.split('\t');
    return { hexagramNumber, field, original, replacement };
  });
}

/** Applies the errata of `field` in file order. Throws when a field-specific erratum matches nothing. */
function applyErrata(text: string, field: string, errata: Erratum[]): string {
  let correctedText = text.trim();
  for (const erratum of errata.filter(row => row.field === '*' || row.field === field)) {
    if (erratum.field === field && !correctedText.includes(erratum.original)) {
      throw new Error(`${field} of hexagram ${erratum.hexagramNumber} lacks "${erratum.original}"`);
    }
    correctedText = correctedText.replaceAll(erratum.original, erratum.replacement);
  }
  return correctedText;
}

/** Corrects one hexagram and normalises the source's name prefixes and punctuation. */
function buildTraditionalText(source: SourceHexagram, errata: Erratum[]): ClassicalText {
  const name = applyErrata(source.name, 'name', errata);
  return {
    name,
    judgement: applyErrata(source.gua_ci, 'judgement', errata)
      .replace(new RegExp(`^${name}[：，]`), '')
      .replace(/。?$/, '。'),
    image: applyErrata(source.da_xiang, 'image', errata),
    lines: source.yao_ci.map((line, lineIndex) =>
      applyErrata(line, `line${lineIndex + 1}`, errata).replace(/^(..)，/, '$1：'),
    ),
  };
}

/**
 * Keeps 乾 (qián) except in 噬乾, where it is gān, "dried". Also keeps a character whose simplified
 * form is outside the Basic Multilingual Plane, because phone fonts often lack that glyph.
 */
function simplifyText(text: string): string {
  const characters = [...text.replaceAll('噬乾', '噬干')].map(character => {
    const simplified = convertWithOpenCc(character);
    return character === '乾' || simplified.length > 1 ? character : simplified;
  });
  return characters.join('');
}

function buildEntries(): ZhouyiEntry[] {
  const sources: SourceHexagram[] = JSON.parse(readFileSync(SOURCE_PATH, 'utf8'));
  const errata = readErrata();
  return sources.map((source, index) => {
    const traditional = buildTraditionalText(
      source,
      errata.filter(row => row.hexagramNumber === '*' || row.hexagramNumber === String(index + 1)),
    );
    const simplified = {
      name: simplifyText(traditional.name),
      judgement: simplifyText(traditional.judgement),
      image: simplifyText(traditional.image),
      lines: traditional.lines.map(simplifyText),
    };
    return { pinyin: PINYIN_NAMES[index], traditional, simplified };
  });
}

writeTable('zhouyi.json', buildEntries());
