import type { Animal, ConditionEntry, FiberRecord } from '@/models/types';

export interface Records {
  animals: Animal;
  conditionEntries: ConditionEntry;
  fiberRecords: FiberRecord;
}

export const COLLECTION_NAMES = ['animals', 'conditionEntries', 'fiberRecords'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface Listing<Item> {
  /** In the order first saved. */
  records: Item[];
  /** Records that can't be read. They stay in storage as they are. */
  damagedIds: string[];
}

export interface Collection<Item> {
  /** Every record, or one animal's. Null lists those that name no animal, which only damage causes. */
  list(animalId?: string | null): Promise<Listing<Item>>;
  get(id: string): Promise<Item | undefined>;
  count(): Promise<number>;
  save(records: readonly Item[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}

export type Collections = { [Name in CollectionName]: Collection<Records[Name]> };

export interface Repository extends Collections {
  /** Keeps all of the work's writes or, if it throws, none. */
  transaction(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export function eachCollection(
  create: <Name extends CollectionName>(name: Name) => Collection<Records[Name]>,
): Collections {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, create(name)])) as Collections;
}
