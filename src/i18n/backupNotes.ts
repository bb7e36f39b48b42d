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
    { count: animals.length, kind: 'animals', names: animals.map(animalLabel) },
    { count: edited.length, kind: 'edited', names: edited.map(animalLabel) },
    { count: records, kind: 'records', names: [] },
  ] as const;
  const lines = parts
    .filter(({ count }) => count > 0)
    .map(
      ({ count, kind, names }) =>
        `${backup.lacks[where](backup.lacking[kind](count))}${names.length > 0 ? `: ${firstNames(names)}` : ''}.`,
    );
  return lines.join('\n') || null;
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
