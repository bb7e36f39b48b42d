import { shortId } from '@/documents/import/exportedCells';
import type { AnimalIssues } from '@/models/animalRules';
import { recordOf } from '@/models/recordOf';

import {
  done,
  inSequence,
  readFor,
  type ActionContext,
  type BookAction,
  type Done,
  type Invalid,
} from './action';
import { isNamedByDamaged } from './recordConstraints';
import type { Change } from '../change';
import { HISTORIES, HISTORY_NAMES, linkedId, linksOf } from '../format/collections';
import type { DamagedRow } from '../format/rows';

export type DeletionBlock = 'offspring' | 'damagedOffspring' | 'matings';

/** Removes animals with the records that belong to them, damaged ones included. Other records no longer name them. */
export function removeAnimals(animalIds: readonly string[]): BookAction {
  return async (context) => {
    const gone = new Set<string | null>(animalIds);
    const change: Change = { animals: { remove: animalIds } };
    for (const name of HISTORY_NAMES) {
      const { owner, links } = HISTORIES[name];
      const byAnimal = await context.read(name, animalIds);
      const records = animalIds.flatMap((id) => byAnimal.get(id) ?? []);
      const isOwned = (record: object) => gone.has(linkedId(record, owner));
      const isOwnedRow = ({ collection, json }: DamagedRow) =>
        collection === name && animalIds.some((id) => json.includes(`"${owner}":"${id}"`));
      const unlinked = (record: object) => ({
        ...record,
        ...recordOf(
          Object.keys(links).filter((field) => gone.has(linkedId(record, field))),
          () => null,
        ),
      });
      const edits = {
        save: records.filter((record) => !isOwned(record)).map(unlinked),
        remove: [...records.filter(isOwned), ...context.damaged.filter(isOwnedRow)].map(({ id }) => id),
      };
      Object.assign(change, { [name]: edits });
    }
    return done(change);
  };
}

const MAX_REMEMBERED = 500;

export function rememberDeleted(id: string): BookAction {
  return async ({ status }) =>
    done({ status: { deleted: [...status.deleted, shortId(id)].slice(-MAX_REMEMBERED) } });
}

/** The offspring of these animals lose them as parents. */
export function unlinkOffspring(parentIds: readonly string[]): BookAction {
  return async ({ herd, now }) => {
    const gone = new Set<string | null>(parentIds);
    const unlessGone = (id: string | null) => (gone.has(id) ? null : id);
    const save = herd.animals
      .filter(({ id, sireId, damId }) => !gone.has(id) && (gone.has(sireId) || gone.has(damId)))
      .map((animal) => ({
        ...animal,
        sireId: unlessGone(animal.sireId),
        damId: unlessGone(animal.damId),
        updatedAt: now,
      }));
    return done({ animals: { save } });
  };
}

/** For a paper ancestor that never was an animal, such as a remark that was imported as a sire. */
export function removeFalseAncestor(id: string): BookAction {
  return inSequence(unlinkOffspring([id]), removeAnimals([id]), rememberDeleted(id));
}

async function deletionBlockOf(context: ActionContext, id: string): Promise<DeletionBlock | null> {
  if (context.herd.offspringOf(id).length > 0) return 'offspring';
  if (isNamedByDamaged(context.damaged, 'animals', id)) return 'damagedOffspring';
  for (const name of HISTORY_NAMES) {
    for (const [field, onDelete] of linksOf(name)) {
      const records = onDelete === 'restrict' ? await readFor(context, name, id) : [];
      if (records.some((record) => linkedId(record, field) === id)) return 'matings';
    }
  }
  return null;
}

export function deleteAnimal(
  id: string,
): BookAction<Done | (Invalid<AnimalIssues> & { block: DeletionBlock })> {
  return async (context) => {
    const block = await deletionBlockOf(context, id);
    return block
      ? { kind: 'invalid', issues: {}, block }
      : inSequence(removeAnimals([id]), rememberDeleted(id))(context);
  };
}
