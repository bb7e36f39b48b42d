import { sireByMatings, type Origin } from '@/models/animalDoubts';
import type { AnimalInput, AnimalIssues } from '@/models/animalRules';
import { sireEvidence, type SireEvidence } from '@/models/breeding/criaSire';
import { currentDay } from '@/models/dates';
import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { HerdEntry } from '@/models/herd';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';
import { parentCandidates } from '@/selectors/parentCandidates';
import { inSequence, type FormAction } from '@/storage/actions/action';
import { saveAnimal } from '@/storage/actions/animals';

import { useDamHistory } from '../breeding/useDamHistory';
import { useHerd } from '../useBook';

export interface NewAncestor extends AnimalInput {
  id: string;
}

export interface ParentsDraft extends Origin {
  /** Otherwise the dam's matings may name the sire. */
  isSireChosen: boolean;
  /** Added while choosing a parent. They are stored only with the form. */
  newAncestors: readonly NewAncestor[];
}

export interface Parentage {
  /** Undefined once the breeder has chosen the sire herself. */
  evidence: SireEvidence | undefined;
  newAncestors: readonly NewAncestor[];
  /** The one that saving would give. */
  parent(role: ParentRole): Animal | NewAncestor | 'damaged' | null;
  candidates(role: ParentRole): HerdEntry[];
  setParent(role: ParentRole, parent: string | NewAncestor | null): void;
}

export function saveWithParents(
  id: string,
  input: AnimalInput,
  { isSireChosen, newAncestors }: Pick<ParentsDraft, 'isSireChosen' | 'newAncestors'>,
): FormAction<AnimalIssues> {
  return inSequence(
    ...newAncestors.map((ancestor) => saveAnimal(ancestor.id, ancestor)),
    saveAnimal(id, input, { isSireChosen }),
  );
}

/** The parents in an animal's form, with what the dam's matings say about the sire. */
export function useParentage(
  id: string,
  { draft, change }: { draft: ParentsDraft; change(fields: Partial<ParentsDraft>): void },
  stored?: Animal,
): Parentage {
  const herd = useHerd();
  const { history } = useDamHistory(herd.get(draft.damId), id);
  const { history: earlier } = useDamHistory(herd.get(stored?.damId ?? null), id);
  const evidence = draft.isSireChosen ? undefined : sireByMatings(draft, stored, [history, earlier]);
  const idOf = (role: ParentRole) =>
    role === 'sire' && evidence ? evidence.sireId : draft[PARENT_FIELD[role]];
  const newAncestorAs = (role: ParentRole) =>
    draft.newAncestors.find((ancestor) => ancestor.id === idOf(role));

  return {
    evidence,
    newAncestors: draft.newAncestors,
    parent: (role) =>
      idOf(role) === null ? null : (herd.get(idOf(role)) ?? newAncestorAs(role) ?? 'damaged'),
    candidates: (role) =>
      parentCandidates(
        herd,
        id,
        role,
        currentDay(),
        (history ? sireEvidence(history, draft.birthDate).candidates : []).map(({ sireId }) => sireId),
      ),
    setParent(role, parent) {
      const added = typeof parent === 'object' ? parent : null;
      change({
        [PARENT_FIELD[role]]: added?.id ?? parent,
        isSireChosen: draft.isSireChosen || role === 'sire',
        newAncestors: PARENT_ROLES.flatMap((each) => (each === role ? added : newAncestorAs(each)) ?? []),
      });
    },
  };
}
