import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Chip, ChipRow } from '../ui/Chip';

interface Props<Choice> extends FieldProps {
  choices: readonly Choice[];
  value: NoInfer<Choice> | null;
  labelOf(choice: NoInfer<Choice>): string;
  onChange(choice: NoInfer<Choice>): void;
  /** Called when the chosen chip is tapped again. */
  onClear?(): void;
}

export function ChoiceField<Choice>({
  choices,
  value,
  labelOf,
  onChange,
  onClear,
  ...field
}: Props<Choice>): ReactElement {
  return (
    <Field {...field}>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice)}
            role="radio"
            label={labelOf(choice)}
            isSelected={choice === value}
            onPress={() => (choice === value && onClear ? onClear() : onChange(choice))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
