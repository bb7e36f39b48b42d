import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { CONDITION_SCORES } from '@/models/enums';

import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './Field';

interface Props extends Partial<FieldProps> {
  value: number | null;
  onChange(score: number): void;
  onClear?(): void;
}

export function ScoreField(props: Props): ReactElement {
  const { t, format } = useLocale();
  return (
    <ChoiceField
      label={t.field.score}
      hint={t.history.scoreHint}
      choices={CONDITION_SCORES}
      labelOf={format.number}
      {...props}
    />
  );
}
