import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { useMatingResult } from '@/hooks/useMatingResult';
import type { MatingResult } from '@/models/enums';
import type { Animal, Mating } from '@/models/types';

interface Props {
  dam: Animal;
  mating: Mating;
  results: readonly MatingResult[];
}

/** One tap for each thing that can have become of a mating. */
export function ResultButtons({ dam, mating, results }: Props): ReactElement {
  const { t } = useLocale();
  const setResult = useMatingResult();
  return (
    <ButtonRow>
      {results.map((result) => (
        <Button
          key={result}
          variant={result === 'pregnant' ? 'primary' : 'secondary'}
          label={t.matingResult[result]}
          onPress={() => setResult(dam, mating, result)}
        />
      ))}
    </ButtonRow>
  );
}
