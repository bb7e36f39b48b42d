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
  if (parts.length === 0) return null;
  const names = [...animals, ...edited].map(animalLabel);
  const sentence = backup.lacks[where](parts.join(backup.lacking.and), names.length === 0 && records === 1);
  return names.length > 0 ? `${sentence}: ${firstNames(names)}.` : `${sentence}.`;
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
