import { hasMonth } from '@/models/birthDates';
import { daysAfter } from '@/models/dates';
import type { Category } from '@/models/enums';
import type { Herd, HerdEntry } from '@/models/herd';
import { daysOfPeriod, monthsOf, type Period } from '@/models/period';
import { recordOf } from '@/models/recordOf';
import { categoryThen, entryDayOf, hasLeftUndated, isBornWithNoDam } from '@/models/stay';
import { forEachInSteps, type Steps } from '@/models/steps';
import type { Animal, CalendarDay } from '@/models/types';

export const COUNT_ROWS = [
  'Cria F',
  'Cria M',
  'Tui F',
  'Tui M',
  'Adult Female',
  'Adult Male',
  'Herdsire',
  'Wether',
] as const;
export type CountRow = (typeof COUNT_ROWS)[number];

/** In the order of the sum, each with the sign that it has there. */
export const MOVEMENT_SIGNS = {
  opening: '',
  born: '+',
  bought: '+',
  movedIn: '+',
  movedOut: '−',
  Dead: '−',
  Sold: '−',
  Culled: '−',
  closing: '',
} as const;
export type Movement = keyof typeof MOVEMENT_SIGNS;
export const MOVEMENTS = Object.keys(MOVEMENT_SIGNS) as Movement[];

export type Movements = Record<Movement, Animal[]>;

export interface HerdCount {
  rows: Record<CountRow, Movements>;
  total: Movements;
  /** Of the months that have begun. */
  meanMonthEnd: number;
  /** Of the whole book. They are in no count. */
  leftUndated: Animal[];
  bornWithNoDam: Animal[];
  /** In a month: how many of its births are known only by their year. */
  bornInNoMonth: number;
}

const noMovements = (): Movements => recordOf(MOVEMENTS, () => []);

/** The categories that an animal passes through. Each month's then add up to the year's. */
function stagesBetween(from: Category, to: Category): Category[] {
  if (from === to) return [from];
  return from === 'Cria' && to !== 'Tui' ? [from, 'Tui', to] : [from, to];
}

export function* countHerd(herd: Herd, period: Period, today: CalendarDay): Steps<HerdCount> {
  const { first, last } = daysOfPeriod(period, today);
  const eve = daysAfter(first, -1);
  const monthEnds = monthsOf(period, today).map((month) => daysOfPeriod(month, today).last);
  const [rows, total] = [recordOf(COUNT_ROWS, noMovements), noMovements()];
  const leftUndated: Animal[] = [];
  let atMonthEnds = 0;

  function note(animal: Animal, category: Category, movement: Movement): void {
    const row = category === 'Cria' || category === 'Tui' ? (`${category} ${animal.sex}` as const) : category;
    rows[row][movement].push(animal);
    total[movement].push(animal);
  }

  yield* forEachInSteps(herd.counted.members, ({ animal }) => {
    if (hasLeftUndated(animal)) return void leftUndated.push(animal);
    const { status, leftDate, arrivalDate } = animal;
    const entered = entryDayOf(animal, today) ?? '';
    if (entered > last || (leftDate !== null && leftDate < first)) return;
    const hasLeft = status !== 'Active' && leftDate! <= last;
    const stages = stagesBetween(
      categoryThen(animal, entered < first ? eve : entered, today),
      categoryThen(animal, hasLeft ? leftDate! : last, today),
    );
    note(animal, stages[0], entered < first ? 'opening' : arrivalDate ? 'bought' : 'born');
    for (let stage = 1; stage < stages.length; stage++) {
      note(animal, stages[stage - 1], 'movedOut');
      note(animal, stages[stage], 'movedIn');
    }
    note(animal, stages[stages.length - 1], hasLeft ? status : 'closing');
    for (const day of monthEnds) if (entered <= day && !(hasLeft && leftDate! <= day)) atMonthEnds++;
  });
  const meanMonthEnd = Math.round(atMonthEnds / (monthEnds.length || 1));
  const bornInNoMonth = hasMonth(period)
    ? total.born.filter(({ birthDate }) => !hasMonth(birthDate)).length
    : 0;
  return {
    rows,
    total,
    meanMonthEnd,
    leftUndated,
    bornWithNoDam: total.born.filter(isBornWithNoDam),
    bornInNoMonth,
  };
}

export const isEmpty = (movements: Movements): boolean =>
  MOVEMENTS.every((movement) => movements[movement].length === 0);

/** This year or, in its first months and until an animal has come or gone, the last. */
export function openingYear(herd: Herd, today: CalendarDay): Period {
  const year = today.slice(0, 4);
  const hasMoved = ({ animal: { birthDate, arrivalDate, leftDate } }: HerdEntry) =>
    [birthDate, arrivalDate, leftDate].some((day) => day?.startsWith(year) && day <= today);
  const { members } = herd.counted;
  const isEarly = today < `${year}-04` && members.length > 0 && !members.some(hasMoved);
  return isEarly ? String(Number(year) - 1) : year;
}
