import type { HerdList } from '@/hooks/herd-list/useHerdList';
import { useFigureWords } from '@/hooks/report/useFigureWords';
import { useLocale } from '@/hooks/useLocale';
import { describeEvidence } from '@/i18n/passedOnNotes';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';

/** Why an animal stands where it does in this list. */
export function useRowNotes({ facts, filters: { shortlist } }: HerdList): (animal: Animal) => string {
  const { t } = useLocale();
  const passedOn = facts?.passedOn;
  const describe = useFigureWords(passedOn);

  function groundsOf(animal: Animal): string | undefined {
    if (shortlist === 'damsToReview')
      return facts?.toReview
        ?.get(animal.id)
        ?.map((reason) => t.report.reason[reason])
        .join(' · ');
    // Lest she keep only half brothers.
    if (shortlist === 'youngStock') {
      const sire = facts?.herd.get(animal.sireId);
      return `${t.field.sire}: ${sire ? animalLabel(sire) : t.unknown}`;
    }
    return shortlist === 'bestSires' && passedOn?.of(animal)
      ? describeEvidence(passedOn.evidenceOf(animal), t)
      : undefined;
  }
  return (animal) => [describe(animal), groundsOf(animal)].filter(Boolean).join('\n');
}
