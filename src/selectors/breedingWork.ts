import { isOnFarm, takesBredDate } from '@/models/animalRules';
import { CHECK_FROM_DAYS, LONGEST_GESTATION, openMatingsOfDam } from '@/models/breeding/matings';
import { planOfDam } from '@/models/breeding/plannedSire';
import { daysAfter, daysBetween } from '@/models/dates';
import { sortByNumber } from '@/models/groups';
import type { Herd, HerdEntry } from '@/models/herd';
import { recordOf } from '@/models/recordOf';
import type { ByAnimal, CalendarDay, Mating, PlannedSire } from '@/models/types';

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

/** Only these dams can have an open mating. */
export function carryingDamIds({ animals }: Herd): string[] {
  return animals
    .filter((animal) => animal.sex === 'F' && takesBredDate(animal.reproStatus) && isOnFarm(animal))
    .map(({ id }) => id);
}

/** Oldest mating first, and those without a date last. */
const byMatingDate = (items: readonly WorkItem[]) =>
  sortByNumber(items, ({ mating }) => (mating?.date ? Date.parse(mating.date) : Infinity));

function itemOf(entry: HerdEntry, part: WorkPart, mating?: Mating, planned?: PlannedSire): WorkItem {
  return { animal: entry.animal, order: entry.order, searchText: entry.searchText, part, mating, planned };
}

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

  const { members } = herd;
  for (let i = 0; i < members.length; i++) {
    const entry = members[i];
    const { animal } = entry;
    if (animal.sex !== 'F' || animal.status !== 'Active') continue;
    const isCarrying = takesBredDate(animal.reproStatus);
    const planned = planOfDam(animal.id, plans.get(animal.id));
    if (!isCarrying && !planned) continue;
    const open = isCarrying ? openMatingsOfDam(animal, matings.get(animal.id) ?? [], today) : [];
    for (const mating of open) {
      const { date, result } = mating;
      if (result === 'pregnant' || (date !== null && date <= dueBy))
        work.due.push(itemOf(entry, 'due', mating));
      if (result === 'unchecked' && (date === null || (date <= checkBy && date >= overdueBy)))
        work.toCheck.push(itemOf(entry, 'toCheck', mating));
    }
    if (!planned) continue;
    const pregnancy = open.find(({ result }) => result === 'pregnant') ?? open[0];
    (pregnancy ? stillPregnant : work.toMate).push(itemOf(entry, 'toMate', pregnancy, planned));
  }
  return {
    toMate: work.toMate.concat(byMatingDate(stillPregnant)),
    toCheck: byMatingDate(work.toCheck),
    due: byMatingDate(work.due),
  };
}
