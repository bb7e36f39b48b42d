import type { AnimalIssues } from '@/models/animalRules';
import { warnOfLateBirth, withoutBirth } from '@/models/breeding/births';
import { sireByMatings, warnOfOtherSire, type SireEvidence } from '@/models/breeding/criaSire';
import { currentDay } from '@/models/dates';
import { warningsAbout } from '@/models/herdRules';
import type { Animal } from '@/models/types';

import type { AnimalDraft } from './animalDraft';
import { useHerd } from './useBook';
import { useDamMatings } from './useDamMatings';

export interface Parentage {
  /** The one that saving would give. */
  sireId: string | null;
  sireEvidence: SireEvidence;
  warnings: AnimalIssues;
}

/** What the herd and the dam's matings say about the parents in an animal's form. */
export function useParentage(id: string, draft: AnimalDraft, stored: Animal | undefined): Parentage {
  const herd = useHerd();
  const { damId, birthDate } = draft;
  const matings = useDamMatings(herd.get(damId)).records ?? [];
  const earlier =
    useDamMatings(stored?.damId === damId ? undefined : herd.get(stored?.damId ?? null)).records ?? [];
  const { evidence, sireId: byMatings } = sireByMatings(draft, stored, [...matings, ...earlier]);
  const sireId = draft.isSireChosen ? draft.sireId : byMatings;

  const warnings = warningsAbout(id, { sireId, damId, birthDate }, herd, currentDay());
  return {
    sireId,
    sireEvidence: evidence,
    warnings: {
      ...warnings,
      sireId: warnOfOtherSire(evidence, sireId) ?? warnings.sireId,
      birthDate: warnOfLateBirth(withoutBirth(matings, id), birthDate),
    },
  };
}
