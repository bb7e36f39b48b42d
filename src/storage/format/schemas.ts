import * as v from 'valibot';

import { isBirthDate } from '@/models/birthDates';
import { isCalendarDay } from '@/models/dates';
import {
  BREEDS,
  CATEGORIES,
  CURRENCIES,
  FIBER_MEASURES,
  FLEECE_UNITS,
  MATING_RESULTS,
  REPRO_STATUSES,
  SEXES,
  STATUSES,
} from '@/models/enums';
import { recordOf } from '@/models/recordOf';
import type { BirthDate, CalendarDay, Settings } from '@/models/types';

const text = v.string();
const day = v.custom<CalendarDay>((value) => typeof value === 'string' && isCalendarDay(value));
const birthDate = v.custom<BirthDate>((value) => typeof value === 'string' && isBirthDate(value));

/** May be absent too, so that a new field of this kind needs no migration. */
const orNull = <Value>(schema: v.GenericSchema<unknown, Value>) => v.nullish(schema, null);

// Strict, since a garbled key would otherwise read as an absent field, and the next save would lose its value.
export const ANIMAL_SCHEMA = v.strictObject({
  id: text,
  earTag: text,
  formerTags: orNull(text),
  name: orNull(text),
  breed: v.picklist(BREEDS),
  sex: v.picklist(SEXES),
  fiberColor: text,
  birthDate: orNull(birthDate),
  birthWeightKg: orNull(v.number()),
  flock: orNull(text),
  arrivalDate: orNull(day),
  status: v.picklist(STATUSES),
  leftDate: orNull(day),
  buyer: orNull(text),
  salePrice: orNull(v.number()),
  saleCurrency: orNull(v.picklist(CURRENCIES)),
  cause: orNull(text),
  category: orNull(v.picklist(CATEGORIES)),
  sireId: orNull(text),
  damId: orNull(text),
  maleStatus: orNull(v.picklist(REPRO_STATUSES)),
  valueAmount: orNull(v.number()),
  valueCurrency: v.picklist(CURRENCIES),
  notes: orNull(text),
  isAncestorOnly: v.boolean(),
  isDemo: v.boolean(),
  createdAt: text,
  updatedAt: text,
});

export const CONDITION_ENTRY_SCHEMA = v.strictObject({
  id: text,
  animalId: text,
  date: day,
  score: v.number(),
  isDemo: v.optional(v.boolean(), false),
});

export const FIBER_RECORD_SCHEMA = v.strictObject({
  id: text,
  animalId: text,
  shearDate: day,
  ...recordOf(FIBER_MEASURES, () => orNull(v.number())),
  isDemo: v.boolean(),
});

export const TREATMENT_SCHEMA = v.strictObject({
  id: text,
  animalId: text,
  date: day,
  product: text,
  note: orNull(text),
  isDemo: v.boolean(),
});

export const PLANNED_SIRE_SCHEMA = v.strictObject({
  id: text,
  damId: text,
  sireId: orNull(text),
  plannedDate: day,
  inbreeding: v.number(),
  isFixed: v.boolean(),
  isDemo: v.boolean(),
});

export const MATING_SCHEMA = v.pipe(
  v.strictObject({
    id: text,
    damId: text,
    sireId: orNull(text),
    date: orNull(day),
    lastDate: orNull(day),
    notedDate: orNull(day),
    result: v.picklist(MATING_RESULTS),
    resultDate: orNull(birthDate),
    isDemo: v.boolean(),
  }),
  v.check(({ date, notedDate }) => date !== null || notedDate !== null),
);

export const SETTINGS_SCHEMA: v.GenericSchema<unknown, Settings> = v.object({
  farmName: orNull(text),
  contactLine: orNull(text),
  currency: v.picklist(CURRENCIES),
  fleeceUnit: v.picklist(FLEECE_UNITS),
  fiberColors: v.array(text),
  demoLoaded: v.boolean(),
  lastBackupAt: orNull(text),
});

/** Undefined for text that is not JSON. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** The value with its defaults filled in, or undefined if it does not fit. */
export function conform<Value>(schema: v.GenericSchema<unknown, Value>, value: unknown): Value | undefined {
  const { success, output } = v.safeParse(schema, value, { abortEarly: true });
  return success ? output : undefined;
}
