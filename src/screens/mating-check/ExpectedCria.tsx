import type { ReactElement } from 'react';

import { FigureBox } from '@/components/animal/FigureBox';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { usePassedOn } from '@/hooks/report/usePassedOn';
import { useLocale } from '@/hooks/useLocale';
import { cropOfPairs } from '@/models/breedingValues/expectedCrop';
import { animalLabel } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import type { Animal } from '@/models/types';

export function ExpectedCria({ dam, sire }: Record<ParentRole, Animal>): ReactElement | null {
  const { t } = useLocale();
  const { records: passedOn } = usePassedOn();
  if (!passedOn?.hasFigures) return null;
  const { figure } = cropOfPairs([{ dam, sire }], passedOn);
  const unknown = [sire, dam].filter((parent) => !passedOn.of(parent));
  return (
    <Card title={t.passedOn.expectedCria}>
      {figure ? (
        <FigureBox figure={figure} />
      ) : (
        <AppText>{t.passedOn.lacking((unknown.length > 0 ? unknown : [sire, dam]).map(animalLabel))}</AppText>
      )}
    </Card>
  );
}
