import type { AnimalIssues } from '@/models/animalRules';
import { followsMatings, sireByMatings, sireCandidates, type SireCandidate } from '@/models/breeding/births';
import { openMatings } from '@/models/breeding/matings';
import { currentDay, isCalendarDay } from '@/models/dates';
import { warningsAbout } from '@/models/herdRules';
import type { Animal, Mating } from '@/models/types';

import type { AnimalDraft } from './animalDraft';
import { useHerd } from './useBook';
import { useDamMatings } from './useDamMatings';

export interface Parentage {
  /** The one that saving would give. */
  sireId: string | null;
  /** From the dam's matings. */
  likelySires: SireCandidate[];
  /** Her open mating, if this birth would end it without fitting it. */
  unfitMating: Mating | undefined;
  warnings: AnimalIssues;
}

/** What the herd and the dam's matings say about the parents in an animal's form. */
export function useParentage(id: string, draft: AnimalDraft, stored: Animal | undefined): Parentage {
  const herd = useHerd();
  const { damId, birthDate } = draft;
  const matings = useDamMatings(herd.get(damId)).records ?? [];
  const earlier =
    useDamMatings(stored?.damId === damId ? undefined : herd.get(stored?.damId ?? null)).records ?? [];
  const sireId = draft.isSireChosen ? draft.sireId : sireByMatings(draft, stored, [...matings, ...earlier]);
  const likelySires = sireCandidates(matings, birthDate);
  const isUnlikely =
    sireId !== null &&
    likelySires.length > 0 &&
    likelySires.every((likely) => likely.sireId !== null && likely.sireId !== sireId);
  const isNewBirth = birthDate !== null && isCalendarDay(birthDate) && followsMatings(draft, stored);
  const warnings = warningsAbout(id, { sireId, damId, birthDate }, herd, currentDay());
  return {
    sireId,
    likelySires,
    unfitMating:
      likelySires.length === 0 && isNewBirth
        ? openMatings(matings).find(({ date }) => date !== null && date < birthDate)
        : undefined,
    warnings: isUnlikely ? { ...warnings, sireId: { code: 'sireAgainstMatings' } } : warnings,
  };
}
