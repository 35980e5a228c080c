import type { Activity } from './activities';
import type { DaySymbol } from './symbols';

export const EVENT_TYPES = [
  'wedding',
  'moving',
  'opening_business',
  'travel',
  'signing_contract',
  'renovation',
  'engagement',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

type EventRule = {
  /** The entries of the do and avoid lists that stand for the event. */
  activities: Activity[];
  /** The auspicious symbols that raise a day's rank for this event in particular. */
  symbols: DaySymbol[];
};

export const EVENT_RULES: Record<EventType, EventRule> = {
  wedding: { activities: ['wedding'], symbols: ['unopposed_union', 'heavenly_joy'] },
  moving: { activities: ['moving', 'moving_in'], symbols: ['travelling_horse', 'peoples_day'] },
  opening_business: { activities: ['opening_business'], symbols: ['five_riches', 'peoples_day'] },
  travel: { activities: ['travel'], symbols: ['travelling_horse', 'heavenly_horse'] },
  signing_contract: {
    activities: ['signing_contracts', 'trading'],
    symbols: ['fivefold_harmony', 'sixfold_harmony'],
  },
  renovation: { activities: ['renovation'], symbols: ['monthly_grace', 'four_ministers'] },
  engagement: {
    activities: ['proposal', 'engagement'],
    symbols: ['heavenly_joy', 'triple_harmony'],
  },
};

/** Returns the activities of eventType that a do or avoid list contains. */
export function findEventActivities(eventType: EventType, list: readonly Activity[]): Activity[] {
  return EVENT_RULES[eventType].activities.filter(activity => list.includes(activity));
}
