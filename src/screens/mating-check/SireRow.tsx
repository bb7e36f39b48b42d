import type { ReactElement } from 'react';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { PairMarks } from '@/components/animal/PairMarks';
import { Badge } from '@/components/ui/Badge';
import { useFigureWords } from '@/hooks/report/useFigureWords';
import { useLatestMicron } from '@/hooks/useLatestMicron';
import { useLocale } from '@/hooks/useLocale';
import { unfitnessLabel } from '@/i18n/labels';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { isHerdsire } from '@/models/fitness';
import type { RankedSire } from '@/selectors/sireRanking';

interface Props {
  sire: RankedSire;
  passedOn: PassedOn | undefined;
  onPress(sireId: string): void;
}

export function SireRow({ sire, passedOn, onPress }: Props): ReactElement {
  const { t, format, color } = useLocale();
  const describe = useFigureWords(passedOn);
  const { animal, inbreeding } = sire;
  const micron = useLatestMicron(animal.id);

  const marks = (
    <>
      <PairMarks inbreeding={inbreeding} isParentUnknown={sire.isParentUnknown} />
      {sire.unfitness && <Badge label={unfitnessLabel(sire.unfitness, t)} />}
      {!sire.unfitness && isHerdsire(animal) && <Badge label={t.category.Herdsire} tone="plain" />}
    </>
  );
  const details = [color(animal.fiberColor), micron !== null && format.micron(micron)];
  return (
    <AnimalRow
      animal={animal}
      onPress={onPress}
      details={details.filter(Boolean).join(' · ')}
      note={describe(animal)}
      marks={marks}
    />
  );
}
