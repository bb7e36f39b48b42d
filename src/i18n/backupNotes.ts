import type { Messages } from './en';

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
