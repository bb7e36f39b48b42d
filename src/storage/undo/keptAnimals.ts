import { tagKey } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import { addTo } from '@/models/groups';
import { checkBirthChange, checkSexChange, touchesRecords } from '@/models/herdRules';
import { checkParent, PARENT_FIELD } from '@/models/parentRules';
import { lineageOf } from '@/models/pedigree/lineage';
import { findLoops } from '@/models/pedigree/loops';
import type { Animal } from '@/models/types';
import type { ActionContext } from '@/storage/actions/action';
import { readCommitments } from '@/storage/actions/commitments';
import { COLLECTION_NAMES, HISTORY_NAMES, isSameEvent, namedIn, ownerOf } from '@/storage/format/collections';

import { isSameRecord, readById, recordIn, type Step, type Steps } from './inverse';

/** Those with a record that is no longer as the change left it. One that it added and that is gone again is no matter. */
async function changedSince(context: ActionContext, steps: Steps): Promise<string[]> {
  const stored = await readById(context, (name) => (steps[name] as Step[]).map((step) => recordIn(step).id));
  return COLLECTION_NAMES.flatMap((name) =>
    (steps[name] as Step[]).flatMap((step) => {
      const now = stored[name].get(recordIn(step).id);
      return isSameRecord(now, step.after) || (!now && !step.before) ? [] : ownerOf(name, recordIn(step));
    }),
  );
}

interface Needs {
  /** Named by a record that is no part of the change, or that would come back beside its successor. */
  builtOn: string[];
  /** The animals that each one names in its part of the change. */
  byAnimal: Map<string, string[]>;
}

async function needsOf(
  { herd, read }: ActionContext,
  steps: Steps,
  added: ReadonlySet<string>,
): Promise<Needs> {
  const needs: Needs = { builtOn: [], byAnimal: new Map() };
  for (const name of COLLECTION_NAMES) {
    const own: Step[] = steps[name];
    const inChange = new Set(own.map((step) => recordIn(step).id));
    const returning = own.flatMap(({ before }) => before ?? []);
    const animalIds = [...added, ...returning.map((record) => ownerOf(name, record))];
    const records = name === 'animals' ? undefined : await read(name, animalIds);

    for (const id of added) {
      for (const record of records ? (records.get(id) ?? []) : herd.offspringOf(id)) {
        if (inChange.has(record.id)) addTo(needs.byAnimal, ownerOf(name, record), id);
        else needs.builtOn.push(id);
      }
    }
    const comesBack = new Set(steps.animals.map(({ before }) => before?.id));
    for (const { before, after } of own) {
      if (!before) continue;
      const owner = ownerOf(name, before);
      const isOrphan = namedIn(name, before).some(
        (id) => !herd.get(id) && !comesBack.has(id) && !(after && namedIn(name, after).includes(id)),
      );
      const hasSuccessor = records
        ?.get(owner)
        ?.some((other) => !after && !inChange.has(other.id) && isSameEvent(name, other, before));
      if (isOrphan || hasSuccessor) needs.builtOn.push(owner);
    }
  }
  return needs;
}

/** Those whose earlier sex or birth goes against the records that they have now. */
async function againstRecords(context: ActionContext, steps: Steps): Promise<string[]> {
  const edits = steps.animals.filter(({ before, after }) => before && after && touchesRecords(after, before));
  if (edits.length === 0) return [];
  const leaving = new Set(
    HISTORY_NAMES.flatMap((name) => (steps[name] as Step[]).map(({ before, after }) => !before && after!.id)),
  );
  const commitmentsOf = await readCommitments(
    context,
    edits.map((step) => recordIn(step).id),
    ({ id }) => !leaving.has(id),
  );
  return edits.flatMap(({ before, after }) => {
    const commitments = commitmentsOf(after!.id);
    const issue =
      checkSexChange(after!, before!.sex, [], commitments) ??
      checkBirthChange(after!, before!.birthDate, [], commitments);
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
export async function findKeptAnimals(context: ActionContext, steps: Steps): Promise<Set<string>> {
  const added = new Set(steps.animals.flatMap(({ before, after }) => (before ? [] : after!.id)));
  const needs = await needsOf(context, steps, added);
  const kept = new Set([
    ...(await changedSince(context, steps)),
    ...needs.builtOn,
    ...(await againstRecords(context, steps)),
  ]);

  let known: Map<string, string[]> | undefined;
  for (let size = -1; size < kept.size;) {
    // A set's loop also visits what is added during it.
    for (const id of kept) for (const needed of needs.byAnimal.get(id) ?? []) kept.add(needed);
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
