/** Writes the bundled fonts and the table that converts the app's terms to traditional characters. */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Converter } from 'opencc-js';
import subsetFont from 'subset-font';
import { listSerifGlyphs, PINYIN_CHARACTERS } from '../listSerifGlyphs';
import { writeTable } from './writeTable';

const SOURCE_DIRECTORY = path.join(__dirname, 'node_modules/@expo-google-fonts');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

/** Characters whose usual traditional form has another meaning than the one in these terms. */
// prettier-ignore
const TRADITIONAL_OVERRIDES: Record<string, string> = {
  干: '干', 丑: '丑', 斗: '斗', 后: '后', 才: '才', 面: '面', 冲: '沖', 历: '曆', 谷: '穀', 发: '髮',
  采: '采', 咸: '咸', 凶: '凶',
};

function createTraditionalForms(glyphs: string[]): Record<string, string> {
  const convertToTraditional = Converter({ from: 'cn', to: 'tw' });
  const pairs = glyphs.map(glyph => [
    glyph,
    TRADITIONAL_OVERRIDES[glyph] ?? convertToTraditional(glyph),
  ]);
  return Object.fromEntries(pairs.filter(([glyph, traditional]) => glyph !== traditional));
}

async function main(): Promise<void> {
  for (const weight of ['500Medium', '700Bold', '800ExtraBold']) {
    copyFileSync(
      path.join(SOURCE_DIRECTORY, `manrope/${weight}/Manrope_${weight}.ttf`),
      path.join(OUTPUT_DIRECTORY, `Manrope-${weight.slice(3)}.ttf`),
    );
  }

  const glyphs = listSerifGlyphs();
  const traditionalForms = createTraditionalForms(glyphs);
  writeTable('traditionalGlyphs.json', traditionalForms);

  const serifFont = readFileSync(
    path.join(SOURCE_DIRECTORY, 'noto-serif-sc/600SemiBold/NotoSerifSC_600SemiBold.ttf'),
  );
  const text = [...glyphs, ...Object.values(traditionalForms), PINYIN_CHARACTERS].join('');
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'NotoSerifSC-SemiBold.ttf'),
    await subsetFont(serifFont, text, { targetFormat: 'sfnt' }),
  );
}

main();
