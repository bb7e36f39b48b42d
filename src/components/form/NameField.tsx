import { useState, type ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { fold } from '@/models/text';

import { Field, type FieldProps } from './Field';
import { TextBox } from './TextField';
import { Chip, ChipRow } from '../ui/Chip';

/** Beyond this many, typing narrows them. */
const MAX_OFFERED = 12;

interface Props extends FieldProps {
  offered: readonly string[];
  labelOf?(name: string): string;
  value: string;
  onChange(name: string): void;
  /** Offers having none as a choice of its own. */
  none?: { label: string; isChosen: boolean; onChoose(): void };
}

/** A name that is chosen from those in use, or typed. It holds its own text, and so works in a dialog too. */
export function NameField({
  offered,
  labelOf = String,
  value,
  onChange,
  none,
  ...field
}: Props): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const names = value === '' || typed !== '' || offered.includes(value) ? offered : [value, ...offered];
  const fitting =
    names.length > MAX_OFFERED ? names.filter((name) => fold(name).includes(fold(typed.trim()))) : names;
  const shown = fitting.filter((name, index) => index < MAX_OFFERED || name === value);

  function change(name: string, text = ''): void {
    setTyped(text);
    onChange(name);
  }
  function chooseNone(): void {
    change('');
    none!.onChoose();
  }
  return (
    <Field {...field}>
      {(shown.length > 0 || none) && (
        <ChipRow role="radiogroup" aria-label={t.group.chooseFrom(field.label)}>
          {shown.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={labelOf(name)}
              isSelected={name === value}
              onPress={() => change(name === value ? '' : name)}
            />
          ))}
          {none && <Chip role="radio" label={none.label} isSelected={none.isChosen} onPress={chooseNone} />}
        </ChipRow>
      )}
      <TextBox
        label={field.label}
        placeholder={names.length > 0 ? t.group.orType : undefined}
        keyboard="phrase"
        value={typed}
        hasIssue={Boolean(field.issue)}
        onChange={(text) => change(text, text)}
      />
    </Field>
  );
}
