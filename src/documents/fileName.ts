import type { CalendarDay } from '@/models/types';

const MAX_FARM_LENGTH = 40;

/** "backup-Fundo-Alto-2027-01-06.zip". Of the farm's name it takes only letters and digits, which any system accepts. */
export function datedFileName(
  kind: string,
  farmName: string | null,
  day: CalendarDay,
  extension: string,
): string {
  const words =
    [...(farmName ?? '')]
      .slice(0, MAX_FARM_LENGTH)
      .join('')
      .match(/[\p{L}\d]+/gu) ?? [];
  return `${[kind, ...words, day].join('-')}.${extension}`;
}
