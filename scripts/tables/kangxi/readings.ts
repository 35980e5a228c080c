import { Converter } from 'opencc-js';
import { readUnihanField } from './unihan';

/** Traditional characters whose reading in given names is not their most frequent one. Model-labelled. */
// prettier-ignore
const GIVEN_NAME_READINGS: Record<string, string> = {
  子: 'zǐ', 長: 'cháng', 地: 'dì', 都: 'dū', 為: 'wéi', 興: 'xīng', 少: 'shào', 冠: 'guàn',
  勁: 'jìng', 乾: 'qián', 莞: 'wǎn', 裳: 'cháng', 著: 'zhù', 了: 'liǎo', 卜: 'bǔ', 還: 'huán',
  甯: 'níng', 釐: 'lí',
};

const mandarinReadings = readUnihanField('Readings', 'kMandarin');
const standardReadings = readUnihanField('Readings', 'kTGHZ2013');
const convertToSimplified = Converter({ from: 'tw', to: 'cn' });

/**
 * Returns the given-name reading of a traditional form. kMandarin has obsolete readings (縝 chēn), so
 * it applies only if the current standard dictionary also lists it or lacks the character.
 */
export function getReading(form: string): string | undefined {
  const spellings = [form, convertToSimplified(form)];
  const frequent = spellings.flatMap(spelling => mandarinReadings.get(spelling) ?? []);
  const standard = spellings
    .flatMap(spelling => standardReadings.get(spelling) ?? [])
    .map(entry => entry.split(':')[1]);
  return (
    GIVEN_NAME_READINGS[form] ??
    frequent.find(reading => standard.includes(reading)) ??
    standard[0] ??
    frequent[0]
  );
}
