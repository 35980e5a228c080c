import {
  createReportKey,
  getReportAccess,
  type ReportAccess,
  type ReportSubject,
} from '../../features/points';
import type { Profile, ReportUnlock } from '../../features/records';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';

export type ReportAccessState = {
  reportKey: string;
  access: ReportAccess;
  unlock: ReportUnlock | undefined;
};

export function useReportAccess(subject: ReportSubject, profile: Profile): ReportAccessState {
  const reportKey = createReportKey(subject);
  const unlock = useRecord('reportUnlocks', reportKey);
  const isMember = useAccount()?.isMember ?? false;
  return { reportKey, unlock, access: getReportAccess({ unlock, profile, isMember }) };
}
