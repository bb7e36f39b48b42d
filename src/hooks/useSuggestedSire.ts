import { sireCandidates, type SireCandidate } from '@/models/breeding/births';
import type { Animal } from '@/models/types';

import type { AnimalDraft } from './animalDraft';
import { useHerd } from './useBook';
import { useDamMatings } from './useDamMatings';

export interface SuggestedSire {
  /** The sires that the dam's matings allow. */
  candidates: SireCandidate[];
  /** The sire to save. */
  sireId: string | null;
  isLoading: boolean;
}

/** Until the breeder chooses a sire herself, it follows from the dam's matings and the birth date. */
export function useSuggestedSire(
  draft: Pick<AnimalDraft, 'damId' | 'sireId' | 'birthDate' | 'isSireChosen'>,
  stored: Animal | undefined,
): SuggestedSire {
  const { records, failure } = useDamMatings(useHerd().get(draft.damId));
  const candidates = sireCandidates(records ?? [], draft.birthDate);
  const only = (found: SireCandidate[]) => (found.length === 1 ? found[0].sireId : null);
  // A saved animal's sire follows a new birth date only if it came from the matings in the first place.
  const follows = stored
    ? draft.birthDate !== stored.birthDate &&
      stored.sireId === only(sireCandidates(records ?? [], stored.birthDate))
    : true;
  return {
    candidates,
    sireId: (follows && !draft.isSireChosen ? only(candidates) : null) ?? draft.sireId,
    isLoading: !records && !failure,
  };
}
