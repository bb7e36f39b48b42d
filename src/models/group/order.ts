import type { GroupDoubt } from './suitability';
import { checkAmount, MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../animalRules';
import { checkLastDate } from '../breeding/matingRules';
import { checkPastDay, isCalendarDay } from '../dates';
import type { GroupAction } from '../enums';
import type { Herd } from '../herd';
import { checkLength, type FieldIssues, type Issue } from '../issues';
import { checkParent } from '../parentRules';
import { recordOf } from '../recordOf';
import { checkTreatmentText } from '../recordRules';
import type { AnimalFields, CalendarDay, Treatment } from '../types';

/** One thing done to many animals. Each action uses only the fields that `ASKS_FOR` names. */
export interface GroupOrder
  extends Pick<AnimalFields, 'flock' | 'buyer' | 'salePrice' | 'cause'>, Pick<Treatment, 'product' | 'note'> {
  action: GroupAction;
  date: CalendarDay;
  /** Null for a mating of one day. */
  lastDate: CalendarDay | null;
  /** Null among them stands for males that are not known. */
  sireIds: readonly (string | null)[];
  /** The doubts that the breeder has overruled. */
  insistsOn: readonly GroupDoubt[];
}

export type OrderField = Exclude<keyof GroupOrder, 'action' | 'insistsOn'>;
export type OrderIssues = FieldIssues<OrderField>;

export const ASKS_FOR: Record<GroupAction, readonly OrderField[]> = {
  treat: ['product', 'date', 'note'],
  move: ['flock'],
  mate: ['sireIds', 'date', 'lastDate'],
  pregnant: ['date'],
  empty: ['date'],
  sell: ['date', 'buyer', 'salePrice'],
  die: ['date', 'cause'],
  cull: ['date', 'cause'],
};

/** Those that decide which animals the order suits. */
export const DECIDING_FIELDS: readonly OrderField[] = ['sireIds', 'date', 'lastDate'];

export const LEAVES_AS = { sell: 'Sold', die: 'Dead', cull: 'Culled' } as const;

export function blankOrder(action: GroupAction, date: CalendarDay): GroupOrder {
  const texts = { flock: null, buyer: null, cause: null, product: '', note: null };
  return { action, date, lastDate: null, sireIds: [], salePrice: null, insistsOn: [], ...texts };
}

function checkSires({ sireIds, date }: GroupOrder, herd: Herd): Issue | undefined {
  if (sireIds.length === 0) return { code: 'required' };
  return sireIds
    .map((id) => {
      const sire = herd.get(id);
      if (!sire) return id === null ? undefined : ({ code: 'parentGone' } as const);
      const isUnborn = isCalendarDay(date) && date < (sire.birthDate ?? '');
      return checkParent('sire', sire, isUnborn ? date : null);
    })
    .find(Boolean);
}

/** The rules that hold whatever the animals. */
export function checkOrder(order: GroupOrder, herd: Herd, today: CalendarDay): OrderIssues {
  const date = order.date === '' ? ({ code: 'required' } as const) : checkPastDay(order.date, today);
  const all: OrderIssues = {
    ...checkTreatmentText(order),
    date,
    lastDate: date ? undefined : checkLastDate(order),
    sireIds: checkSires(order, herd),
    flock: checkLength(order.flock, MAX_LABEL_LENGTH),
    buyer: checkLength(order.buyer, MAX_NAME_LENGTH),
    salePrice: checkAmount(order.salePrice),
    cause: checkLength(order.cause, MAX_NAME_LENGTH),
  };
  return recordOf(ASKS_FOR[order.action], (field) => all[field]);
}
