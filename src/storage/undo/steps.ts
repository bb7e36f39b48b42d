import { recordOf } from '@/models/recordOf';
import type { CollectionName, Records } from '@/models/types';
import { COLLECTION_NAMES, type AnyRecord } from '@/storage/format/collections';

/** One record before and after a change. Null where there was or is none. */
export interface Step<Item = AnyRecord> {
  before: Item | null;
  after: Item | null;
}

export type UndoSteps = { [Name in CollectionName]: Step<Records[Name]>[] };

export const recordIn = <Item>({ before, after }: Step<Item>): Item => (after ?? before)!;

export function mapSteps(stepsOf: (name: CollectionName) => Step[]): UndoSteps {
  return recordOf(COLLECTION_NAMES, stepsOf) as UndoSteps;
}

export function isSameRecord(a: AnyRecord | null | undefined, b: AnyRecord | null | undefined): boolean {
  if (!a || !b) return !a && !b;
  return a === b || (Object.keys(a) as (keyof AnyRecord)[]).every((field) => a[field] === b[field]);
}
