export {
  COLLECTION_NAMES,
  hasRequiredFields,
  SELF_PROFILE_ID,
  selectRecordFields,
} from './collections';
export { createUuid } from './createUuid';
export { FIELD_LIMITS } from './limits';
export * from './preferences';
export * from './types';
