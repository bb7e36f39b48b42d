// A parent that is neither in the herd nor in the file. It is linked only on the breeder's word, unless it is plainly a tag.

import { blankAnimal, completeAnimal, MAX_NAME_LENGTH } from '@/models/animalRules';
import { animalLabel, checkEarTag, freeTag, tagKey, tagOfName } from '@/models/earTag';
import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import { addTo } from '@/models/groups';
import { PARENT_SEX } from '@/models/parentRules';
import { recordOf } from '@/models/recordOf';
import { singleLine } from '@/models/text';
import type { Animal } from '@/models/types';

import { draftIdentity } from './applyRows';
import type { TagClaim } from './claimTags';
import { looseKey, looseKeysOf } from './likeness';
import { isMissing, type NamedParent, type NamedParents } from './namedParents';
import { isFormulaError } from '../cells/words';
import type { Reading } from '../importRow';
import { KEEP_PARENTS } from '../questions';

/** The answers besides naming an animal. */
export const AN_ANCESTOR = '#ancestor';
export const NO_ANIMAL = '#unknown';
const MAX_LIKE = 5;

type Settled = Partial<Pick<NamedParent, 'claim' | 'stored' | 'standIn' | 'notKin'>>;
type Candidate = Settled & { animal: Animal };

function usesOf({ rows }: Reading, parents: NamedParents[ParentRole]): Map<string, number[]> {
  const uses = new Map<string, number[]>();
  parents.forEach(
    (named, index) => rows[index].animal && isMissing(named) && addTo(uses, tagKey(named.tag), index),
  );
  return uses;
}

function indexByLikeness({ context }: Reading, claims: Map<string, TagClaim>): Map<string, Candidate[]> {
  const index = new Map<string, Candidate[]>();
  const inFile = [...claims.values()].flatMap((claim): Candidate | never[] => {
    const { stored } = claim.row;
    const animal = claim.row.animal ?? stored;
    return animal ? { animal, claim, stored } : [];
  });
  const claimed = new Set(inFile.map(({ stored }) => stored));
  const others = context.herd.animals
    .filter((animal) => !claimed.has(animal))
    .map((animal) => ({ animal, stored: animal }));
  for (const candidate of [...inFile, ...others])
    for (const key of looseKeysOf(candidate.animal)) addTo(index, key, candidate);
  return index;
}

/** Settles each in `parents`, and returns the paper ancestors that stand for some of them. */
export function settleMissingParents(
  reading: Reading,
  parents: NamedParents,
  claims: Map<string, TagClaim>,
): Animal[] {
  const { rows, header, questions, offers, context } = reading;
  const uses = recordOf(PARENT_ROLES, (role) => usesOf(reading, parents[role]));
  if (uses.sire.size + uses.dam.size === 0) return [];
  const keepsParents = questions.isChosen(KEEP_PARENTS);
  const alike = indexByLikeness(reading, claims);
  const standIns = new Map<string, Animal>();

  function standInFor(text: string, role: ParentRole, { breed }: Animal): Animal {
    const isTag = !checkEarTag(text) && !context.herd.withTag(text);
    const isUsed = (tag: string) =>
      [claims, standIns, uses.sire, uses.dam].some((used) => used.has(tagKey(tag))) ||
      Boolean(context.herd.withTag(tag));
    const earTag = isTag ? text : freeTag(tagOfName(text), isUsed);
    const fields = {
      earTag,
      name: isTag ? null : singleLine(text),
      breed,
      sex: PARENT_SEX[role],
      isAncestorOnly: true,
    };
    const input = { ...blankAnimal(context.preferences.currency), ...fields };
    const animal = completeAnimal(
      input,
      draftIdentity(`ancestor ${tagKey(earTag)}`),
      undefined,
      context.today,
    );
    standIns.set(tagKey(earTag), animal);
    for (const key of looseKeysOf(animal)) addTo(alike, key, { animal, standIn: animal });
    return animal;
  }

  /** Null where she says that it names no animal. */
  function settle(role: ParentRole, key: string, indexes: readonly number[]): Settled | null {
    const { tag: text, column } = parents[role][indexes[0]]!;
    const child = rows[indexes[0]].animal!;
    const isInBothRoles = uses.sire.has(key) && uses.dam.has(key);
    const canBeOne =
      !isInBothRoles && !isFormulaError(text) && tagOfName(text) !== '' && text.length <= MAX_NAME_LENGTH;
    const canBeAdded = canBeOne && keepsParents;
    if (canBeOne) offers.missingParents++;
    const like = (alike.get(looseKey(text.slice(0, MAX_NAME_LENGTH))) ?? [])
      .filter(({ animal }) => animal.sex === PARENT_SEX[role] && (indexes.length > 1 || animal !== child))
      .slice(0, MAX_LIKE);
    if (like.length === 0 && !canBeAdded)
      return { notKin: { code: isInBothRoles ? 'parentInBothRoles' : 'parentMissing' } };
    if (like.length === 0 && /\d/.test(text) && !checkEarTag(text))
      return { standIn: standInFor(text, role, child) };

    const labels = like.map(({ animal }) => animalLabel(animal));
    const answer = questions.ask({
      id: `${column} ${key}`,
      memoryKey: `${column} ${key}`,
      kind: 'parent',
      heading: header.headings[header.positions[column]!],
      text,
      other: labels[0],
      rows: indexes.length,
      choices: [...labels, ...(canBeAdded ? [AN_ANCESTOR] : []), NO_ANIMAL],
    });
    if (answer === AN_ANCESTOR) return { standIn: standInFor(text, role, child) };
    if (answer) return like[labels.indexOf(answer)] ?? null;
    return {
      notKin: like.length > 0 ? { code: 'parentAlike', animals: labels } : { code: 'parentMayBeRemark' },
    };
  }

  for (const role of PARENT_ROLES) {
    uses[role].forEach((indexes, key) => {
      const settled = settle(role, key, indexes);
      for (const index of indexes) parents[role][index] = settled && { ...parents[role][index]!, ...settled };
    });
  }
  return [...standIns.values()];
}
