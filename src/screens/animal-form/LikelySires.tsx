import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { certainSire, isDoubtful, type SireCandidate } from '@/models/breeding/criaSire';
import { animalLabel } from '@/models/earTag';

/** Says where a filled-in sire comes from or, if the dam's matings leave a doubt, lets the breeder choose. */
export function LikelySires({ form }: { form: AnimalForm }): ReactElement | null {
  const { t } = useLocale();
  const herd = useHerd();
  const { sireEvidence, input, draft } = form;
  const { candidates, isUnusual } = sireEvidence;
  if (candidates.length === 0) return null;
  const daysOf = ({ days }: SireCandidate) => days.length > 0 && t.mating.daysBefore(days.join(', '));

  if (!isDoubtful(sireEvidence)) {
    const when = t.mating.daysBefore(candidates[0].days.join(', '));
    if (isUnusual) return <Notice tone="caution" text={t.mating.unfitBirth(when)} />;
    const isFilledIn = input.sireId !== null && input.sireId === certainSire(sireEvidence);
    return isFilledIn ? <AppText variant="small">{t.mating.fromMating(when)}</AppText> : null;
  }

  const hasUnknown = candidates.some(({ sireId }) => sireId === null);
  const question = isUnusual ? t.mating.unusualBirth : t.mating.severalSires;
  return (
    <>
      <Notice tone="caution" text={question} />
      <ChipRow role="radiogroup" aria-label={question}>
        {[...candidates, ...(hasUnknown ? [] : [{ sireId: null, days: [] }])].map((candidate) => {
          const sire = herd.get(candidate.sireId);
          return (
            <Chip
              key={candidate.sireId}
              role="radio"
              label={[sire ? animalLabel(sire) : t.unknown, daysOf(candidate)].filter(Boolean).join(' · ')}
              isSelected={candidate.sireId === input.sireId && (sire !== undefined || draft.isSireChosen)}
              onPress={() => form.setParent('sire', candidate.sireId)}
            />
          );
        })}
      </ChipRow>
    </>
  );
}
