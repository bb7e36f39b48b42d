import { dayOfMoment, daysBetween, isCalendarDay, isMonthsBefore } from '@/models/dates';
import { groupBy } from '@/models/groups';
import type { CalendarDay } from '@/models/types';

import { objectsIn, withFields, type Migration } from './migration';
import { rowOf, type Row } from '../rows';
import { parseJson } from '../schemas';
import { createIndexSql, createTableSql } from '../tableSql';

// Format 2 had a female's status and bred date on her own record too, and a birth on its mating too.

interface OldAnimal {
  id: string;
  sex: string;
  birthDate?: string | null;
  status: string;
  leftDate?: CalendarDay | null;
  category: string;
  reproStatus: string;
  bredDate?: CalendarDay | null;
  isDemo: boolean;
  updatedAt: string;
}

interface Outcome {
  result: string;
  resultDate?: CalendarDay | null;
}

interface OldMating extends Outcome {
  id: string;
  damId: string;
  date?: CalendarDay | null;
  criaId?: string | null;
  statusBefore?: unknown;
  planBefore?: unknown;
  beforeBirth?: Outcome | null;
}

const RESULT_OF_STATUS: Record<string, string | undefined> = { Bred: 'unchecked', Pregnant: 'pregnant' };

/** Null where the age gave it on the day that it was stored. */
function chosenCategory(
  { category, birthDate, status, leftDate }: OldAnimal,
  storedOn: CalendarDay,
): string | null {
  if (category === 'Herdsire' || category === 'Wether' || (status !== 'Active' && !leftDate)) return category;
  const isYoung = category === 'Cria' || category === 'Tui';
  if (!birthDate) return isYoung ? category : null;
  const born = `${birthDate}${birthDate.length === 4 ? '-07-01' : '-15'}`.slice(0, 10);
  return isYoung || !isCalendarDay(born) || isMonthsBefore(born, leftDate ?? storedOn, 24) ? null : category;
}

function newMating(
  { criaId, statusBefore, planBefore, beforeBirth, ...mating }: OldMating,
  cria: OldAnimal | undefined,
): { id: string }[] {
  const isTheCrias = mating.result === 'born' && String(cria?.birthDate).includes('-');
  const outcome = isTheCrias ? beforeBirth : mating;
  if (!outcome) return [];
  const { result } = outcome;
  const resultDate = result === 'unchecked' ? null : outcome.resultDate;
  // One with no date was noted on the day of its result, and before its birth.
  const [noted] = [outcome.resultDate, mating.resultDate].filter(Boolean).sort();
  return [
    Object.assign(mating, { result, resultDate, lastDate: null, notedDate: mating.date ? null : noted }),
  ];
}

/** The result that a status stands for, if it was typed and did not come from her matings. */
function typedResult(
  { reproStatus, bredDate = null }: OldAnimal,
  matings: readonly OldMating[],
  day: CalendarDay,
): string | undefined {
  const carrying = RESULT_OF_STATUS[reproStatus];
  if (carrying)
    return matings.some(({ date = null, result }) => date === bredDate && result === carrying)
      ? undefined
      : carrying;
  const births = matings.filter(({ result }) => result === 'born');
  if (reproStatus === 'Lactating') {
    const isLatest = (birth: OldMating) =>
      matings.every((other) => other === birth || !((other.date ?? other.resultDate)! > birth.resultDate!));
    return births.some(isLatest) ? undefined : 'born';
  }
  const isNursed = ({ criaId, resultDate }: OldMating) =>
    !criaId && resultDate && daysBetween(resultDate, day) < 245;
  return reproStatus === 'Open' && births.some(isNursed) ? 'empty' : undefined;
}

interface OldStatus {
  safetyCopy?: { reason: string; unsaved?: { lastAt: string | null } } | null;
}

/** The safety copy is now for a restore alone, and not for one onto a book that had never held anything. */
function withoutOtherCopy({ id, json }: Row): Row[] {
  const status = parseJson(json) as OldStatus | undefined;
  const copy = status?.safetyCopy;
  const goes = copy && (copy.reason === 'import' || copy.unsaved?.lastAt === null);
  return goes ? [{ id, json: JSON.stringify({ ...status, safetyCopy: null }) }] : [];
}

export const format3: Migration = {
  sql: [
    'DROP INDEX matings_cria',
    createIndexSql('matings', 'date', 'date'),
    createIndexSql('matings', 'noted', 'notedDate'),
    createTableSql('treatments'),
    createIndexSql('treatments', 'owner', 'animalId'),
    createIndexSql('treatments', 'date', 'date'),
    createIndexSql('treatments', 'product', 'product'),
  ],

  async upgradeRecords(tables, today) {
    const animals = objectsIn<OldAnimal>(await tables.animals.list());
    const matings = objectsIn<OldMating>(await tables.matings.list());
    const byId = new Map(animals.map((animal) => [animal.id, animal]));
    const byDam = groupBy(matings, ({ damId }) => damId);
    const storedOn = (animal: OldAnimal | undefined) => (animal && dayOfMoment(animal.updatedAt)) ?? today;

    const notes = animals.flatMap((dam) => {
      const notedDate = storedOn(dam);
      const result = dam.sex === 'F' && typedResult(dam, byDam.get(dam.id) ?? [], notedDate);
      const { id, isDemo, bredDate: date = null } = dam;
      const resultDate = result === 'unchecked' ? null : notedDate;
      // With her own id, so that a book and its backup upgrade to the same records.
      return result
        ? { id, damId: id, sireId: null, date, lastDate: null, notedDate, result, resultDate, isDemo }
        : [];
    });
    const upgraded = matings.flatMap((mating) =>
      newMating(
        (mating.date ?? mating.resultDate)
          ? mating
          : { ...mating, resultDate: storedOn(byId.get(mating.damId)) },
        byId.get(mating.criaId!),
      ),
    );
    const kept = new Set(upgraded.map(({ id }) => id));
    await tables.matings.remove(matings.map(({ id }) => id).filter((id) => !kept.has(id)));
    await tables.matings.save([...upgraded, ...notes].map(rowOf));

    await tables.animals.save(
      animals.map((animal) => {
        const { reproStatus, bredDate, ...rest } = animal;
        const maleStatus = animal.sex === 'M' && reproStatus !== 'NotApplicable' ? reproStatus : null;
        return rowOf(Object.assign(rest, { category: chosenCategory(animal, storedOn(animal)), maleStatus }));
      }),
    );
    await tables.plannedSires.save(withFields(await tables.plannedSires.list(), { plannedDate: today }));
    await tables.bookStatus.save((await tables.bookStatus.list()).flatMap(withoutOtherCopy));
  },
};
