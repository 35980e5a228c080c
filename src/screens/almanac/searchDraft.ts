import type { DateRange, DayFilter, EventQuery, EventType } from '../../features/almanac';

/** A saved person, or only a zodiac animal when name is null. branch is the year branch. */
export type Participant = { id: string; name: string | null; branch: number };

export type SearchDraft = {
  eventType: EventType;
  range: DateRange;
  participants: Participant[];
  filters: DayFilter[];
};

export function createQuery({ eventType, range, participants, filters }: SearchDraft): EventQuery {
  const participantBranchIndexes = participants.map(participant => participant.branch);
  return { eventType, ...range, participantBranchIndexes, filters };
}
