import { useMemo, type ReactElement } from 'react';

import { FigureBox } from '@/components/animal/FigureBox';
import { usePassedOn } from '@/hooks/report/usePassedOn';
import { useLocale } from '@/hooks/useLocale';
import type { Pair } from '@/models/breeding/matingPlan';
import { cropOfPairs } from '@/models/breedingValues/expectedCrop';

export function PlanCrop({ pairs }: { pairs: readonly Pair[] }): ReactElement | null {
  const { passedOn: words } = useLocale().t;
  const { records: passedOn } = usePassedOn();
  const crop = useMemo(() => passedOn && cropOfPairs(pairs, passedOn), [pairs, passedOn]);
  if (!crop?.figure) return null;
  const note = crop.pairs < pairs.length && words.ofPairs(crop.pairs, pairs.length);
  return <FigureBox caption={words.expectedCrop} figure={crop.figure} note={note} />;
}
