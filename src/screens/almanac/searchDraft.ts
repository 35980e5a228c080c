import type { DateRange, DayFilter, EventQuery, EventType } from '../../features/almanac';
import type { Chart } from '../../features/chart';
import type { Profile } from '../../features/records';

/** A saved person, or only a zodiac animal when name is null. branch is the year branch. */
export type Participant = { id: string; name: string | null; branch: number };

export type SearchDraft = {
  eventType: EventType;
  range: DateRange;
  participants: Participant[];
  filters: DayFilter[];
};

export function createParticipant({ id, name }: Profile, { pillars }: Chart): Participant {
  return { id, name, branch: pillars[0].branch };
}

export function createQuery({ eventType, range, participants, filters }: SearchDraft): EventQuery {
  const participantBranchIndexes = participants.map(participant => participant.branch);
  return { eventType, ...range, participantBranchIndexes, filters };
}
