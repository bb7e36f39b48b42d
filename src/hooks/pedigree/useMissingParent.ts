import { useState } from 'react';

import { unchangedInput } from '@/models/animalRules';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import type { HerdEntry } from '@/models/herd';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';
import { parentCandidates } from '@/selectors/parentCandidates';
import { undoable } from '@/storage/undo/inverse';

import { saveWithParents, type NewAncestor } from '../animal-form/useParentage';
import { useUndoOffer } from '../undo/useUndoOffer';
import { useHerd } from '../useBook';
import { useBookAction, type BookActionRunner } from '../useBookAction';
import { useLocale } from '../useLocale';

interface Gap {
  child: Animal;
  role: ParentRole;
  entries: HerdEntry[];
}

export interface MissingParent extends Pick<BookActionRunner, 'asking' | 'error'> {
  /** The one being chosen. */
  gap: Gap | null;
  open(child: Animal, role: ParentRole): void;
  close(): void;
  fill(gap: Gap, parent: string | NewAncestor): void;
}

/** Fills an Unknown box of the pedigree. */
export function useMissingParent(): MissingParent {
  const herd = useHerd();
  const { t } = useLocale();
  const offerUndo = useUndoOffer();
  const { asking, error, run } = useBookAction();
  const [gap, setGap] = useState<Gap | null>(null);
  return {
    gap,
    asking,
    error,
    open: (child, role) =>
      setGap({ child, role, entries: parentCandidates(herd, child.id, role, currentDay(), []) }),
    close: () => setGap(null),
    fill({ child, role }, picked) {
      const newAncestors = typeof picked === 'string' ? [] : [picked];
      const parent = typeof picked === 'string' ? herd.get(picked)! : picked;
      const input = { ...unchangedInput(child), [PARENT_FIELD[role]]: parent.id };
      run(
        undoable(saveWithParents(child.id, input, { isSireChosen: role === 'sire', newAncestors })),
        (outcome) =>
          offerUndo(
            `${t.pedigree.parentOf(t.field[role], animalLabel(child))}: ${animalLabel(parent)}`,
            outcome,
          ),
      );
    },
  };
}
