import * as v from 'valibot';

import { isCalendarDay } from '@/models/dates';
import { BREEDS, CATEGORIES, CURRENCIES, REPRO_STATUSES, SEXES, STATUSES } from '@/models/enums';
import type { Settings } from '@/models/types';

import type { CollectionName, Records } from './repository';

const text = v.string();
const optionalText = v.nullable(text);
const day = v.custom<string>((value) => typeof value === 'string' && isCalendarDay(value));
const optionalNumber = v.nullable(v.number());

/** The stored shapes. A record that does not fit is damaged, and must not reach a screen. */
export const RECORD_SCHEMAS: { [Name in CollectionName]: v.GenericSchema<Records[Name]> } = {
  animals: v.object({
    id: text,
    earTag: text,
    name: optionalText,
    breed: v.picklist(BREEDS),
    sex: v.picklist(SEXES),
    fiberColor: text,
    birthDate: v.nullable(day),
    status: v.picklist(STATUSES),
    category: v.picklist(CATEGORIES),
    sireId: optionalText,
    damId: optionalText,
    reproStatus: v.picklist(REPRO_STATUSES),
    bredDate: v.nullable(day),
    valueAmount: optionalNumber,
    valueCurrency: v.picklist(CURRENCIES),
    notes: optionalText,
    isDemo: v.boolean(),
    createdAt: text,
    updatedAt: text,
  }),
  conditionEntries: v.object({ id: text, animalId: text, date: day, score: v.number() }),
  fiberRecords: v.object({
    id: text,
    animalId: text,
    shearDate: day,
    fleeceWeightKg: optionalNumber,
    micron: optionalNumber,
    sdMicron: optionalNumber,
    comfortFactorPct: optionalNumber,
    stapleLengthMm: optionalNumber,
    isDemo: v.boolean(),
  }),
};

export const SETTINGS_SCHEMA: v.GenericSchema<Settings> = v.object({
  farmName: optionalText,
  currency: v.picklist(CURRENCIES),
  fiberColors: v.array(text),
  demoLoaded: v.boolean(),
});

export function parseStored<Value>(schema: v.GenericSchema<Value>, json: string): Value | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return v.is(schema, value) ? value : undefined;
  } catch {
    return undefined;
  }
}
