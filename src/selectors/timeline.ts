import { daysOfDate, daysOfMating } from '@/models/breeding/calendar';
import type { DamHistory } from '@/models/breeding/damHistory';
import { fatesOf, type FatedMating } from '@/models/breeding/fates';
import { sortByNumber } from '@/models/groups';
import type { Animal } from '@/models/types';

import { historyOf, type BreedingBook } from './damHistories';

export type TimelineEntry = { id: string } & (FatedMating | { mating?: undefined; cria: Animal });

function dayOf({ mating, cria }: TimelineEntry): number {
  if (!mating) return daysOfDate(cria.birthDate!).first;
  return mating.date ? daysOfMating(mating).first : daysOfDate(mating.resultDate ?? mating.notedDate!).first;
}

/** Those dated after today come last, as future scores do. */
const newestFirst = <Entry extends TimelineEntry>(entries: Entry[]) =>
  sortByNumber(entries, (entry) => (entry.mating && entry.fate === 'future' ? Infinity : -dayOf(entry)));

const entryOf = (fated: FatedMating) => ({ ...fated, id: fated.mating.id });

/** Her matings and her births. A pregnancy with no date says nothing that its birth does not. */
export function timelineOfDam(history: DamHistory): TimelineEntry[] {
  return newestFirst([
    ...fatesOf(history)
      .filter(
        ({ mating, fate, cria }) =>
          mating.date ?? !(cria ?? (fate === 'stillborn' && mating.result !== fate)),
      )
      .map(entryOf),
    ...history.offspring.filter(({ birthDate }) => birthDate).map((cria) => ({ id: cria.id, cria })),
  ]);
}

/** Each of his matings, with the fate that its dam's history gives it. */
export function timelineOfSire(sire: Animal, book: BreedingBook): (FatedMating & { id: string })[] {
  const damIds = new Set(book.matings.get(sire.id)?.map(({ damId }) => damId));
  const dams = [...damIds].flatMap((id) => book.herd.get(id) ?? []);
  const fated = dams.flatMap((dam) =>
    fatesOf(historyOf(dam, book)).map((each) =>
      // Her own history keeps how she stood, but no cria of his is on its way.
      dam.status === 'Dead' && (each.fate === 'pregnant' || each.fate === 'unchecked')
        ? { ...each, fate: 'lapsed' as const }
        : each,
    ),
  );
  return newestFirst(fated.filter(({ mating }) => mating.sireId === sire.id).map(entryOf));
}
