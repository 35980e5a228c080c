export type ReportSubject =
  { kind: 'natal'; profileId: string } | { kind: 'annual'; profileId: string; year: number };

const NATAL_KEY_PATTERN = /^natal_([A-Za-z0-9][\w-]{0,63})$/;
const ANNUAL_KEY_PATTERN = /^annual_([A-Za-z0-9][\w-]{0,63})_((?:19|20|21)\d\d)$/;

export function createReportKey(subject: ReportSubject): string {
  return subject.kind === 'natal'
    ? `natal_${subject.profileId}`
    : `annual_${subject.profileId}_${subject.year}`;
}

/** Returns null when reportKey is neither natal_{profileId} nor annual_{profileId}_{year}. */
export function parseReportKey(reportKey: string): ReportSubject | null {
  const [, natalProfileId] = NATAL_KEY_PATTERN.exec(reportKey) ?? [];
  if (natalProfileId) {
    return { kind: 'natal', profileId: natalProfileId };
  }
  const [, profileId, year] = ANNUAL_KEY_PATTERN.exec(reportKey) ?? [];
  return profileId ? { kind: 'annual', profileId, year: Number(year) } : null;
}
