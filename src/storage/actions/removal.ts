import type { AnimalIssues } from '@/models/animalRules';
import type { HistoryName, Records } from '@/models/types';

import type { Change } from '../change';
import { done, inSequence, type ActionContext, type BookAction, type Done, type Invalid } from './action';
import { isNamedByDamaged } from './commitments';
import { followBirths } from './followEdits';
import { HISTORIES, HISTORY_NAMES, linkedId, linksOf } from '../format/collections';
import type { DamagedRow } from '../format/rows';

export type DeletionBlock = 'offspring' | 'damagedOffspring' | 'matings';

/** The records that name one of these animals in a field with that rule. */
async function linkedRecords<Name extends HistoryName>(
  { read }: ActionContext,
  name: Name,
  animalIds: readonly string[],
  rule: 'cascade' | 'restrict',
): Promise<Records[Name][]> {
  const fields = linksOf(name).filter(([, onDelete]) => onDelete === rule);
  if (fields.length === 0) return [];
  const byAnimal = await read(name, animalIds);
  return animalIds.flatMap((id) =>
    (byAnimal.get(id) ?? []).filter((record) => fields.some(([field]) => linkedId(record, field) === id)),
  );
}

/** Removes animals together with the records that belong to them, damaged ones included. */
export function removeAnimals(animalIds: readonly string[]): BookAction {
  return async (context) => {
    const change: Change = { animals: { remove: animalIds } };
    for (const name of HISTORY_NAMES) {
      const records = await linkedRecords(context, name, animalIds, 'cascade');
      const isOwned = ({ collection, json }: DamagedRow) =>
        collection === name && animalIds.some((id) => json.includes(`"${HISTORIES[name].owner}":"${id}"`));
      change[name] = { remove: [...records, ...context.damaged.filter(isOwned)].map(({ id }) => id) };
    }
    return done(change);
  };
}

async function deletionBlockOf(context: ActionContext, id: string): Promise<DeletionBlock | null> {
  if (context.herd.offspringOf(id).length > 0) return 'offspring';
  if (isNamedByDamaged(context.damaged, 'animals', id)) return 'damagedOffspring';
  for (const name of HISTORY_NAMES) {
    if ((await linkedRecords(context, name, [id], 'restrict')).length > 0) return 'matings';
  }
  return null;
}

export function deleteAnimal(
  id: string,
): BookAction<Done | (Invalid<AnimalIssues> & { block: DeletionBlock })> {
  return async (context) => {
    const block = await deletionBlockOf(context, id);
    if (block) return { kind: 'invalid', issues: {}, block };
    const edit = { before: context.herd.get(id), after: undefined };
    return inSequence(removeAnimals([id]), followBirths([edit], { isNews: false }))(context);
  };
}
