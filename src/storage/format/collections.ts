import type { GenericSchema } from 'valibot';

import { memoize } from '@/models/memoize';
import { PARENT_FIELD } from '@/models/parentRules';
import type { CalendarDay, CollectionName, HistoryName, Records } from '@/models/types';

import {
  ANIMAL_SCHEMA,
  CONDITION_ENTRY_SCHEMA,
  FIBER_RECORD_SCHEMA,
  MATING_SCHEMA,
  PLANNED_SIRE_SCHEMA,
  TREATMENT_SCHEMA,
} from './schemas';

/** What deleting an animal does to a record that names it: takes it along, is refused, or empties that field. */
type OnDelete = 'cascade' | 'restrict' | 'unlink';

interface Collection<Item> {
  table: string;
  /** A record that does not fit is damaged, and must not reach a screen. */
  schema: GenericSchema<unknown, Item>;
}

interface History<Item> extends Collection<Item> {
  /** The field with the id of the animal that the record belongs to. */
  owner: keyof Item & string;
  /** The fields that name other animals. */
  links: { [Field in keyof Item]?: OnDelete };
  /** No animal that the record names can have been born after this day. */
  dateOf(record: Item): CalendarDay | null;
}

/** Each field in `owner` and `links` needs an index, which its migration creates. */
export const HISTORIES: { [Name in HistoryName]: History<Records[Name]> } = {
  conditionEntries: {
    table: 'condition_entries',
    schema: CONDITION_ENTRY_SCHEMA,
    owner: 'animalId',
    links: {},
    dateOf: (entry) => entry.date,
  },
  fiberRecords: {
    table: 'fiber_records',
    schema: FIBER_RECORD_SCHEMA,
    owner: 'animalId',
    links: {},
    dateOf: (record) => record.shearDate,
  },
  matings: {
    table: 'matings',
    schema: MATING_SCHEMA,
    owner: 'damId',
    links: { sireId: 'restrict' },
    dateOf: (mating) => mating.date ?? mating.notedDate,
  },
  plannedSires: {
    table: 'planned_sires',
    schema: PLANNED_SIRE_SCHEMA,
    owner: 'damId',
    links: { sireId: 'unlink' },
    dateOf: () => null,
  },
  treatments: {
    table: 'treatments',
    schema: TREATMENT_SCHEMA,
    owner: 'animalId',
    links: {},
    dateOf: (treatment) => treatment.date,
  },
};

/** The registry. The cache, deletion, the damage scan, the birth rule, backups and Delete all follow it. */
export const COLLECTIONS: { [Name in CollectionName]: Collection<Records[Name]> } = {
  animals: { table: 'animals', schema: ANIMAL_SCHEMA },
  ...HISTORIES,
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
export const HISTORY_NAMES = Object.keys(HISTORIES) as HistoryName[];

/** The fields that name an animal, the owner first, each with what deleting that animal does. */
export const linksOf = memoize((name: HistoryName): [field: string, onDelete: OnDelete][] => [
  [HISTORIES[name].owner, 'cascade'],
  ...Object.entries<OnDelete>(HISTORIES[name].links),
]);

export type AnyRecord = Records[CollectionName];

export function ownerOf(name: CollectionName, record: AnyRecord): string {
  return name === 'animals' ? record.id : linkedId(record, HISTORIES[name].owner)!;
}

/** The fields of a record that hold an animal's id, besides an animal's own. */
export function animalFieldsOf(name: CollectionName): string[] {
  return name === 'animals' ? Object.values(PARENT_FIELD) : linksOf(name).map(([field]) => field);
}

/** The animals that a record can't do without. */
export function namedIn(name: CollectionName, record: AnyRecord): string[] {
  return animalFieldsOf(name).flatMap((field) => linkedId(record, field) ?? []);
}

export function linkedId(record: object, field: string): string | null {
  return (record as Record<string, string | null>)[field];
}
