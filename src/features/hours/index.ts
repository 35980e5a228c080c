export { DOUBLE_HOURS, isAuspiciousHour, listAuspiciousHours } from './doubleHours';
export type { DoubleHour } from './doubleHours';
