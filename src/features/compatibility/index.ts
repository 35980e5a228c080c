export { computeCompatibility } from './computeCompatibility';
export type { Compatibility, ReasonTone } from './computeCompatibility';
