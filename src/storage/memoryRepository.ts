import { recordOf } from '@/models/recordOf';

import { linkedId } from './format/collections';
import type { Row } from './format/rows';
import { parseJson } from './format/schemas';
import { linkFieldsOf, TABLE_NAMES, type Repository, type Table, type TableName } from './repository';

/** The repository without a database: where a backup is upgraded and checked before anything is written. */
export function createMemoryRepository(): Repository {
  let tables = recordOf(TABLE_NAMES, () => new Map<string, Row>());

  function createTable(name: TableName): Table {
    const fields = linkFieldsOf(name);
    const rows = () => [...tables[name].values()];
    const link = ({ json }: Row, field: string) => linkedId(parseJson(json) ?? {}, field) ?? null;
    return {
      async list(animalIds) {
        const wanted = new Set<string | null>(animalIds);
        return animalIds
          ? rows().filter((row) => fields.some((field) => wanted.has(link(row, field))))
          : rows();
      },
      listAfter: async (place, count) => ({ rows: rows().slice(place, place + count), place: place + count }),
      listBetween: async (field, first, last) =>
        rows().filter((row) => (link(row, field) ?? '') >= first && link(row, field)! <= last),
      listOwnerless: async () => rows().filter((row) => link(row, fields[0]) === null),
      listValues: async (field) => [
        ...new Set(
          rows()
            .reverse()
            .flatMap((row) => link(row, field) ?? []),
        ),
      ],
      get: async (ids) => ids.flatMap((id) => tables[name].get(id) ?? []),
      count: async () => tables[name].size,
      countAtMost: async () => tables[name].size,
      save: async (saved) => saved.forEach((row) => tables[name].set(row.id, row)),
      remove: async (ids) => ids.forEach((id) => tables[name].delete(id)),
      clear: async () => tables[name].clear(),
    };
  }

  return {
    ...recordOf(TABLE_NAMES, createTable),
    async transaction(work) {
      const before = recordOf(TABLE_NAMES, (name) => new Map(tables[name]));
      try {
        await work();
      } catch (error) {
        tables = before;
        throw error;
      }
    },
    close: async () => {},
  };
}
