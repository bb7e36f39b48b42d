import type { ReactElement } from 'react';

import { FigureBox } from '@/components/animal/FigureBox';
import { AppText } from '@/components/ui/AppText';
import { usePassedOn } from '@/hooks/report/usePassedOn';
import { useLocale } from '@/hooks/useLocale';
import { describeEvidence } from '@/i18n/passedOnNotes';
import { MIN_TESTED } from '@/models/breedingValues/passedOn';
import type { Animal } from '@/models/types';

/** Apart from its card, so that a figure that arrives late redraws only this. */
export function PassedOnLine({
  animal,
  isOnlyIfKnown,
}: {
  animal: Animal;
  isOnlyIfKnown?: boolean;
}): ReactElement | null {
  const { t, failure: describeFailure } = useLocale();
  const { records: passedOn, failure } = usePassedOn();
  if (isOnlyIfKnown && !passedOn?.of(animal)) return null;
  if (failure)
    return <AppText variant="small">{`${t.passedOn.noFigure}. ${describeFailure(failure, 'read')}`}</AppText>;
  if (!passedOn) return <AppText variant="small">{t.passedOn.workingOut}</AppText>;
  const figure = passedOn.of(animal);
  if (figure) return <FigureBox figure={figure} note={describeEvidence(passedOn.evidenceOf(animal), t)} />;
  if (!passedOn.covers(animal)) return <AppText variant="small">{t.passedOn.notForDemo}</AppText>;
  return (
    <AppText variant="small">
      {passedOn.hasFigures ? `${t.passedOn.noFigure}.` : t.passedOn.needs.micron(MIN_TESTED)}
    </AppText>
  );
}
