import {
  eachCollection,
  type Collection,
  type CollectionName,
  type Records,
  type Repository,
} from './repository';

/** The repository without a database, for tests of the logic above it. */
export function createMemoryRepository(): Repository {
  let tables = new Map<CollectionName, Map<string, string>>();

  function createCollection<Name extends CollectionName>(name: Name): Collection<Records[Name]> {
    tables.set(name, new Map());
    const rows = () => tables.get(name)!;
    return {
      async list(animalId) {
        const all = [...rows().values()].map((json) => JSON.parse(json));
        return {
          records: all.filter((record) => animalId === undefined || record.animalId === animalId),
          damagedIds: [],
        };
      },
      get: async (id) => (rows().has(id) ? JSON.parse(rows().get(id)!) : undefined),
      count: async () => rows().size,
      save: async (records) => records.forEach((record) => rows().set(record.id, JSON.stringify(record))),
      remove: async (ids) => ids.forEach((id) => rows().delete(id)),
      clear: async () => rows().clear(),
    };
  }

  return {
    ...eachCollection(createCollection),
    async transaction(work) {
      const before = new Map([...tables].map(([name, rows]) => [name, new Map(rows)]));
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
