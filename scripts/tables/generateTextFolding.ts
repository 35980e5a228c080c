/** Writes src/data/text/simplifiedCharacters.json, the character table of foldText, from OpenCC. */
import { Converter } from 'opencc-js';
import { writeTable } from './writeTable';

const FIRST_IDEOGRAPH = 0x3400;
const LAST_IDEOGRAPH = 0x9fff;

const converters = (['tw', 'hk'] as const).map(from => Converter({ from, to: 'cn' }));

/** Converts until the result is stable, so that folding a folded text changes nothing. */
function simplifyCharacter(character: string): string {
  const simplified = converters.reduce((text, convert) => convert(text), character);
  return simplified === character ? character : simplifyCharacter(simplified);
}

const table = { traditional: '', simplified: '' };
for (let codePoint = FIRST_IDEOGRAPH; codePoint <= LAST_IDEOGRAPH; codePoint++) {
  const character = String.fromCharCode(codePoint);
  const simplified = simplifyCharacter(character);
  if (simplified !== character && simplified.length === 1) {
    table.traditional += character;
    table.simplified += simplified;
  }
}

writeTable('text/simplifiedCharacters.json', table);
