/** 5 is the neutral tone. */
export type Tone = 1 | 2 | 3 | 4 | 5;

export type TonePattern = {
  syllables: { pinyin: string; tone: Tone }[];
  /** Tones 1 and 2 are level and tones 3 and 4 oblique. 'uniform' is one tone throughout. */
  kind: 'varied' | 'level' | 'oblique' | 'uniform';
  hasAdjacentThirdTones: boolean;
};

/** The combining macron, acute, caron and grave. */
const TONES_BY_MARK: Record<string, Tone> = { '\u0304': 1, '\u0301': 2, '\u030c': 3, '\u0300': 4 };

function getTone(pinyin: string): Tone {
  const mark = [...pinyin.normalize('NFD')].find(character => character in TONES_BY_MARK);
  return mark ? TONES_BY_MARK[mark] : 5;
}

function isOblique(tone: Tone): boolean {
  return tone === 3 || tone === 4;
}

function classifyTones(tones: Tone[]): TonePattern['kind'] {
  if (new Set(tones).size === 1) {
    return 'uniform';
  }
  if (tones.every(isOblique)) {
    return 'oblique';
  }
  return tones.some(isOblique) ? 'varied' : 'level';
}

/** Returns null if a character has no reading. */
export function getTonePattern(characters: { pinyin: string | null }[]): TonePattern | null {
  const readings = characters.map(character => character.pinyin);
  if (!readings.every(reading => reading !== null)) {
    return null;
  }
  const tones = readings.map(getTone);
  return {
    syllables: readings.map((pinyin, index) => ({ pinyin, tone: tones[index] })),
    kind: classifyTones(tones),
    hasAdjacentThirdTones: tones.some((tone, index) => tone === 3 && tones[index + 1] === 3),
  };
}
