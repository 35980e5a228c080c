import { foldText } from '../text';

const MORNING_MARKER = new RegExp(foldText('a\\.?m\\.?|上午|早上|凌晨|午前|오전'));
const AFTERNOON_MARKER = new RegExp(foldText('p\\.?m\\.?|下午|午後|오후'));
const TIME_PATTERN = new RegExp(
  foldText('^(\\d{1,2}?)(?:(\\d\\d)|[ :.,h点时시]+(\\d{1,2})?(?:分|분)?)?$'),
);

/**
 * Returns typed text as HH:mm, or null if it is not a time of day.
 * "19:30", "1930", "19.30", "19h30", "7:30 pm" and "下午7点半" all give "19:30".
 */
export function parseClockTime(text: string): string | null {
  const foldedText = foldText(text).replace('半', '30');
  const isMorning = MORNING_MARKER.test(foldedText);
  const isAfternoon = AFTERNOON_MARKER.test(foldedText);
  const match = TIME_PATTERN.exec(
    foldedText.replace(isMorning ? MORNING_MARKER : AFTERNOON_MARKER, '').trim(),
  );
  if (!match) {
    return null;
  }
  const typedHour = Number(match[1]);
  const minute = Number(match[2] ?? match[3] ?? 0);
  if (typedHour > (isMorning ? 12 : 23) || minute > 59) {
    return null;
  }
  const hour = isMorning || isAfternoon ? (typedHour % 12) + (isAfternoon ? 12 : 0) : typedHour;
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}
