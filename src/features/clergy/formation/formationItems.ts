import type { FormationItem, FormationKind } from '@/services/api/generated';
import { toWarsawTime } from '@/utils/warsawTime';

export function isPastMeeting({ startsAt }: FormationItem, today: string): boolean {
  return startsAt !== null && toWarsawTime(startsAt).date < today;
}

/** Keeps the server's order, except that past meetings go last, from the latest. */
export function selectFormationItems(
  items: FormationItem[],
  kind: FormationKind,
  today: string,
): FormationItem[] {
  const itemsOfKind = items.filter((item) => item.kind === kind);
  return [
    ...itemsOfKind.filter((item) => !isPastMeeting(item, today)),
    ...itemsOfKind.filter((item) => isPastMeeting(item, today)).reverse(),
  ];
}
