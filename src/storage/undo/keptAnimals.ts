import { tagKey } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import { addTo } from '@/models/groups';
import { checkBirthChange, checkSexChange, touchesRecords } from '@/models/herdRules';
import { checkParent, PARENT_FIELD } from '@/models/parentRules';
import { lineageOf } from '@/models/pedigree/lineage';
import { findLoops } from '@/models/pedigree/loops';
import type { Animal } from '@/models/types';
import type { ActionContext } from '@/storage/actions/action';
import { COLLECTION_NAMES, HISTORY_NAMES, namedIn, ownerOf } from '@/storage/format/collections';

import { readById, type Undo } from './inverse';
import { neighborsOf } from './neighbors';
import { isSameRecord, recordIn, type Step, type UndoSteps } from './steps';
import { readConstraints } from '../actions/recordConstraints';

/** The change's records as they are now. */
type Stored = Awaited<ReturnType<typeof readById>>;

/** Those with a record that is no longer as the change left it. One that it added and that is gone again is no matter. */
function changedSince(stored: Stored, steps: UndoSteps): string[] {
  return COLLECTION_NAMES.flatMap((name) =>
    (steps[name] as Step[]).flatMap((step) => {
      const now = stored[name].get(recordIn(step).id);
      return isSameRecord(now, step.after) || (!now && !step.before) ? [] : ownerOf(name, recordIn(step));
    }),
  );
}

async function builtOn(context: ActionContext, { steps, neighbors }: Undo): Promise<string[]> {
  const earlier = new Set(neighbors);
  return (await neighborsOf(context, steps)).flatMap(({ animalId, key }) =>
    earlier.has(key) ? [] : animalId,
  );
}

/** Those whose earlier records name an animal that has been deleted since. */
function orphaned({ herd }: ActionContext, steps: UndoSteps): string[] {
  const comesBack = new Set(steps.animals.map(({ before }) => before?.id));
  return COLLECTION_NAMES.flatMap((name) =>
    (steps[name] as Step[]).flatMap(({ before, after }) => {
      const isGone = (id: string) =>
        !herd.get(id) && !comesBack.has(id) && !(after && namedIn(name, after).includes(id));
      return before && namedIn(name, before).some(isGone) ? ownerOf(name, before) : [];
    }),
  );
}

/** The added animals that each animal names in its part of the change. */
function needsOf(stored: Stored, steps: UndoSteps): Map<string, string[]> {
  const added = new Set(steps.animals.flatMap(({ before, after }) => (before ? [] : after!.id)));
  const needs = new Map<string, string[]>();
  for (const name of COLLECTION_NAMES)
    for (const record of stored[name].values())
      for (const id of namedIn(name, record)) if (added.has(id)) addTo(needs, ownerOf(name, record), id);
  return needs;
}

/** Those whose earlier sex or birth goes against the records that they have now. */
async function againstRecords(context: ActionContext, steps: UndoSteps): Promise<string[]> {
  const edits = steps.animals.filter(
    ({ before, after }) => before && after && touchesRecords(after, before, context.today),
  );
  if (edits.length === 0) return [];
  const leaving = new Set(
    HISTORY_NAMES.flatMap((name) => (steps[name] as Step[]).map(({ before, after }) => !before && after!.id)),
  );
  const constraintsOf = await readConstraints(
    context,
    edits.map((step) => recordIn(step).id),
    ({ id }) => !leaving.has(id),
  );
  return edits.flatMap(({ before, after }) => {
    const constraints = constraintsOf(after!.id);
    const issue =
      checkSexChange(after!, before!.sex, [], constraints) ??
      checkBirthChange(after!, before!.birthDate, [], constraints);
    return issue ? after!.id : [];
  });
}

/** The animals in each broken link, loop or repeated tag, under a key that tells one fault from another. */
function faultsOf(animals: readonly Animal[]): Map<string, string[]> {
  const faults = new Map<string, string[]>();
  const byId = new Map<string | null, Animal>(animals.map((animal) => [animal.id, animal]));
  const byTag = new Map(animals.map((animal) => [tagKey(animal.earTag), animal]));
  for (const animal of animals) {
    const namesake = byTag.get(tagKey(animal.earTag))!;
    if (namesake !== animal) faults.set(`tag ${tagKey(animal.earTag)}`, [animal.id, namesake.id]);
    for (const role of PARENT_ROLES) {
      const parent = byId.get(animal[PARENT_FIELD[role]]);
      if (parent && checkParent(role, parent, animal.birthDate))
        faults.set(`${role} ${animal.id}`, [animal.id, parent.id]);
    }
  }
  for (const number of findLoops(lineageOf(animals)).keys())
    faults.set(`loop ${animals[number - 1].id}`, [animals[number - 1].id]);
  return faults;
}

/** The animals that an undo must leave as they are, records and all, for the book to stay sound and lose no later work. */
export async function findKeptAnimals(context: ActionContext, undo: Undo): Promise<Set<string>> {
  const { steps } = undo;
  const stored = await readById(context, (name) => (steps[name] as Step[]).map((step) => recordIn(step).id));
  const needs = needsOf(stored, steps);
  const kept = new Set([
    ...changedSince(stored, steps),
    ...(await builtOn(context, undo)),
    ...orphaned(context, steps),
    ...(await againstRecords(context, steps)),
  ]);

  let known: Map<string, string[]> | undefined;
  for (let size = -1; size < kept.size;) {
    // A set's loop also visits what is added during it.
    for (const id of kept) for (const needed of needs.get(id) ?? []) kept.add(needed);
    size = kept.size;
    const going = steps.animals.filter((step) => !kept.has(recordIn(step).id));
    const returning = going.flatMap(({ before }) => before ?? []);
    if (returning.length === 0) break;
    const ids = new Set(going.map((step) => recordIn(step).id));
    known ??= faultsOf(context.herd.animals);
    for (const [key, involved] of faultsOf([
      ...context.herd.animals.filter(({ id }) => !ids.has(id)),
      ...returning,
    ]))
      if (!known.has(key)) involved.filter((id) => ids.has(id)).forEach((id) => kept.add(id));
  }
  return kept;
}
