import type { Herd } from '@/models/herd';
import type { Refusal } from '@/models/importIssues';
import type { Animal } from '@/models/types';

import { claimTags } from './animals/claimTags';
import { linkParents } from './animals/linkParents';
import { readAnimals } from './animals/readAnimals';
import type { ImportContext, ImportRow } from './importRow';
import { readTable, type Table } from './table';
import { decodeFile, type Encoding } from '../table/decode';

/** What importing a file would do. Making one writes nothing. */
export interface ImportPlan {
  table: Table;
  /** The herd that the rows were checked against. */
  herd: Herd;
  rows: ImportRow[];
  animals: Animal[];
}

export type ImportReading = { kind: 'planned'; plan: ImportPlan } | { kind: 'refused'; refusal: Refusal };

export function planTable(table: Table, context: ImportContext): ImportPlan {
  const { herd } = context;
  const rows = readAnimals(table, context);
  linkParents(table, rows, claimTags(rows, herd), herd);
  return { table, herd, rows, animals: rows.map((row) => row.animal).filter((animal) => animal !== null) };
}

export function planImport(bytes: Uint8Array, encoding: Encoding, context: ImportContext): ImportReading {
  const text = decodeFile(bytes, encoding);
  const table = typeof text === 'string' ? readTable(text, context.preferences.currency) : text;
  return 'code' in table
    ? { kind: 'refused', refusal: table }
    : { kind: 'planned', plan: planTable(table, context) };
}

/** The plan's animals as they are stored. Ids are made only now, since each costs a native call on a phone. */
export function recordsOf({ rows, animals }: ImportPlan, createId: () => string, now: string): Animal[] {
  const ids = new Map(animals.map((animal) => [animal, createId()]));
  const idOf = (parent: Animal | null) => parent && (ids.get(parent) ?? parent.id);
  return rows.flatMap(({ animal, sire, dam }) =>
    animal
      ? {
          ...animal,
          id: ids.get(animal)!,
          sireId: idOf(sire),
          damId: idOf(dam),
          createdAt: now,
          updatedAt: now,
        }
      : [],
  );
}
