/** Returns an offset as text: 480 gives "UTC+8", 450 "UTC+7:30" and -210 "UTC−3:30". */
export function formatUtcOffset(utcOffsetMin: number): string {
  const sign = utcOffsetMin < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(utcOffsetMin) / 60);
  const minutes = Math.abs(utcOffsetMin) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`}`;
}
