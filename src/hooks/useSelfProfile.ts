import { SELF_PROFILE_ID, type Profile } from '../features/records';
import { useRecord } from './useRecords';

export function useSelfProfile(): Profile | undefined {
  return useRecord('profiles', SELF_PROFILE_ID);
}
