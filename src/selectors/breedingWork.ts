import { isOnFarm, takesBredDate } from '@/models/animalRules';
import { CHECK_FROM_DAYS, LONGEST_GESTATION, matingsOfDam, openMatings } from '@/models/breeding/matings';
import { daysAfter, daysBetween } from '@/models/dates';
import { Herd, type HerdEntry } from '@/models/herd';
import { recordOf } from '@/models/recordOf';
import { compareText } from '@/models/text';
import type { Animal, ByAnimal, CalendarDay, Mating, PlannedSire } from '@/models/types';

export const WORK_PARTS = ['toMate', 'toCheck', 'due'] as const;
export type WorkPart = (typeof WORK_PARTS)[number];

/** Many breeders never check, so from then on an unchecked mating is due too. */
const UNCHECKED_DUE_FROM_DAYS = 280;

export interface WorkItem extends HerdEntry {
  part: WorkPart;
  /** The mating to check or the one that is due. Under To mate, one from which she is or may be pregnant. */
  mating: Mating | undefined;
  planned?: PlannedSire;
}

export function isLongOverdue({ date }: Mating, today: CalendarDay): boolean {
  return date !== null && daysBetween(date, today) > LONGEST_GESTATION;
}

/** Only such a dam can have an open mating. */
export function mayBeCarrying(animal: Animal): boolean {
  return takesBredDate(animal.reproStatus) && isOnFarm(animal);
}

/** Oldest mating first, and those without a date last. */
const byMatingDate = (a: WorkItem, b: WorkItem) => compareText(a.mating?.date ?? '~', b.mating?.date ?? '~');

export function breedingWork(
  herd: Herd,
  matings: ByAnimal<Mating>,
  plans: ByAnimal<PlannedSire>,
  today: CalendarDay,
): Record<WorkPart, WorkItem[]> {
  const work = recordOf(WORK_PARTS, (): WorkItem[] => []);
  const stillPregnant: WorkItem[] = [];
  const [checkBy, dueBy, overdueBy] = [CHECK_FROM_DAYS, UNCHECKED_DUE_FROM_DAYS, LONGEST_GESTATION].map(
    (days) => daysAfter(today, -days),
  );

  for (const { animal, order, searchText } of herd.members) {
    if (animal.sex !== 'F' || animal.status !== 'Active') continue;
    const isCarrying = mayBeCarrying(animal);
    if (!isCarrying && !plans.has(animal.id)) continue;
    const item = (part: WorkPart, mating?: Mating, planned?: PlannedSire) => ({
      animal,
      order,
      searchText,
      part,
      mating,
      planned,
    });
    const open = isCarrying ? openMatings(matingsOfDam(animal, matings.get(animal.id) ?? [], today)) : [];
    for (const mating of open) {
      const { date, result } = mating;
      if (result === 'pregnant' || (date !== null && date <= dueBy)) work.due.push(item('due', mating));
      if (result === 'unchecked' && (date === null || (date <= checkBy && date >= overdueBy)))
        work.toCheck.push(item('toCheck', mating));
    }
    const planned = plans.get(animal.id)?.find(({ damId }) => damId === animal.id);
    const pregnancy = open.find(({ result }) => result === 'pregnant') ?? open[0];
    if (planned) (pregnancy ? stillPregnant : work.toMate).push(item('toMate', pregnancy, planned));
  }
  return {
    toMate: work.toMate.concat(stillPregnant.sort(byMatingDate)),
    toCheck: work.toCheck.sort(byMatingDate),
    due: work.due.sort(byMatingDate),
  };
}
