import { animalLabel } from '@/models/earTag';
import type { Lacking } from '@/models/types';

import type { Messages } from './en';
import { firstNames } from './phrases';

/** Null if nothing is lacking. */
export function describeLacking(
  lacking: Lacking | undefined,
  where: keyof Messages['backup']['lacks'],
  { backup }: Messages,
): string | null {
  const { animals = [], edited = [], records = 0 } = lacking ?? {};
  const parts = [
    animals.length > 0 && backup.lacking.animals(animals.length),
    edited.length > 0 && backup.lacking.edited(edited.length),
    records > 0 && backup.lacking.records(records),
  ].filter((part) => part !== false);
  return parts.length > 0 ? backup.lacks[where](parts) : null;
}

export function nameLacking(...lists: (Lacking | undefined)[]): string {
  const animals = lists.flatMap((lacking) => (lacking ? [...lacking.animals, ...lacking.edited] : []));
  return firstNames([...new Set(animals.map(animalLabel))]);
}

/** What a backup could not hold as sound records. */
export function describeDamage(
  { damaged, unreadable }: { damaged: number; unreadable: number },
  { backup }: Messages,
): string[] {
  return [
    ...(damaged > 0 ? [backup.damaged(damaged)] : []),
    ...(unreadable > 0 ? [backup.unreadable(unreadable)] : []),
  ];
}
