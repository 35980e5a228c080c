export { computeCompatibility } from './computeCompatibility';
export type { BranchReason, Compatibility, ReasonTone } from './computeCompatibility';
