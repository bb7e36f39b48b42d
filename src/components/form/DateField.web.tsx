import { useEffect, useRef, type CSSProperties, type ReactElement, type SyntheticEvent } from 'react';

import { currentDay } from '@/models/dates';
import { palette, radius, size, space, textStyles } from '@/theme';

import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';

/** Stands for a half-typed date, which the browser reports as empty and the rules must refuse. */
const UNFINISHED = '?';

export function DateField({
  value,
  onChange,
  startsOnYear,
  allowsFuture,
  ...field
}: DateFieldProps): ReactElement {
  // Not a controlled value, which would wipe a date while it is half typed.
  const element = useRef<HTMLInputElement>(null);
  useEffect(() => {
    const input = element.current!;
    if (value !== UNFINISHED && input.value !== (value ?? '')) input.value = value ?? '';
  }, [value]);

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? UNFINISHED : input.value || null;
    if (typed !== value) onChange(typed);
  }
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        ref={element}
        max={allowsFuture ? undefined : currentDay()}
        onChange={report}
        onBlur={report}
        style={INPUT_STYLE}
      />
    </Field>
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.touch + space.sm,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${palette.border}`,
  borderRadius: radius.field,
  background: palette.raised,
  color: palette.text,
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.body.fontSize,
};
