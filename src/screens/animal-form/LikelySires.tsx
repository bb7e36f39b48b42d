import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeMating } from '@/i18n/matingNotes';
import type { SireCandidate } from '@/models/breeding/births';
import { daysBetween } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { CalendarDay } from '@/models/types';

/** Says where a filled-in sire comes from or, if the dam's matings allow several, lets the breeder choose. */
export function LikelySires({
  form,
  onChoose,
}: {
  form: AnimalForm;
  onChoose(sireId: string | null): void;
}): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const herd = useHerd();
  const { likelySires, unfitMating, input, draft } = form;
  const daysOf = ({ days }: SireCandidate) => t.mating.daysBefore(days.join(', '));
  if (unfitMating) {
    const days = daysBetween(unfitMating.date!, input.birthDate as CalendarDay);
    return (
      <Notice
        tone="caution"
        text={`${describeMating(unfitMating, herd, locale)}. ${t.mating.unfitBirth(days)}`}
      />
    );
  }
  if (likelySires.length === 0) return null;
  if (likelySires.length === 1) {
    const [only] = likelySires;
    return only.sireId !== null && only.sireId === input.sireId ? (
      <AppText variant="small">{t.mating.fromMating(daysOf(only))}</AppText>
    ) : null;
  }
  return (
    <>
      <Notice tone="caution" text={t.mating.severalSires} />
      <ChipRow role="radiogroup" aria-label={t.mating.severalSires}>
        {likelySires.map((candidate) => {
          const sire = herd.get(candidate.sireId);
          return (
            <Chip
              key={candidate.sireId}
              role="radio"
              label={`${sire ? animalLabel(sire) : t.unknown} · ${daysOf(candidate)}`}
              isSelected={candidate.sireId === input.sireId && (sire !== undefined || draft.isSireChosen)}
              onPress={() => onChoose(candidate.sireId)}
            />
          );
        })}
      </ChipRow>
    </>
  );
}
