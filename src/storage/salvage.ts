import { failureOf } from '@/models/failure';

/**
 * All that can be read of one collection. A damaged page fails a whole query, so the animals are then halved until
 * it stands alone. `read` gives the records of these animals or, without any ids, of all.
 */
export async function salvage<Item>(
  read: (animalIds?: readonly string[]) => Promise<Item[]>,
  allIds: readonly string[],
  unreadable = new Set<string>(),
  animalIds?: readonly string[],
): Promise<Item[]> {
  try {
    return await read(animalIds);
  } catch (error) {
    if (failureOf(error).cause !== 'damaged') throw error;
  }
  const ids = animalIds ?? allIds;
  if (animalIds && ids.length <= 1) {
    for (const id of ids) unreadable.add(id);
    return [];
  }
  const half = Math.ceil(ids.length / 2);
  const first = await salvage(read, allIds, unreadable, ids.slice(0, half));
  return first.concat(await salvage(read, allIds, unreadable, ids.slice(half)));
}
