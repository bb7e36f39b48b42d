import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { useLocale } from '@/hooks/useLocale';
import { isBirthDate, isExactBirth, MONTHS } from '@/models/birthDates';
import { currentDay } from '@/models/dates';
import type { BirthDate, CalendarDay } from '@/models/types';

import { CheckboxField } from './CheckboxField';
import { DateField } from './DateField';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { YearStepper } from './YearStepper';

interface Props extends FieldProps {
  value: BirthDate | null;
  onChange(date: BirthDate | null): void;
}

const monthOf = (date: BirthDate | null) => (date !== null && isBirthDate(date) ? date.slice(0, 7) : null);

function MonthField({ value, onChange, ...field }: Props): ReactElement {
  const { t, format } = useLocale();
  /** Null while the dialog is closed. */
  const [year, setYear] = useState<number | null>(null);
  function choose(month: string): void {
    setYear(null);
    onChange(month);
  }
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        icon="calendar"
        value={value && format.birth(value)}
        placeholder={t.form.chooseMonth}
        onOpen={() => setYear(parseInt(value ?? currentDay(), 10))}
      />
      {year !== null && (
        <Dialog title={t.form.chooseMonth} onDismiss={() => setYear(null)}>
          <YearStepper year={year} last={parseInt(currentDay(), 10)} onChange={setYear} />
          <ChipRow role="radiogroup" aria-label={t.form.chooseMonth}>
            {MONTHS.filter((month) => `${year}-${month}` <= currentDay()).map((month) => (
              <Chip
                key={month}
                role="radio"
                label={format.month(Number(month))}
                isSelected={`${year}-${month}` === value}
                onPress={() => choose(`${year}-${month}`)}
              />
            ))}
          </ChipRow>
        </Dialog>
      )}
    </Field>
  );
}

/** A recent date, of which at least the month is known. */
export function DayOrMonthField({ value, onChange, ...field }: Props): ReactElement {
  const { t } = useLocale();
  // The day is kept, so that ticking the box by mistake loses nothing.
  const [day, setDay] = useState(value !== null && isExactBirth(value) ? value : null);
  const [isMonth, setMonthOnly] = useState(value !== null && day === null);

  function changeDay(chosen: CalendarDay | null): void {
    setDay(chosen);
    onChange(chosen);
  }
  function switchForm(toMonth: boolean): void {
    setMonthOnly(toMonth);
    onChange(toMonth ? monthOf(day) : day);
  }

  const beside = <CheckboxField label={t.form.dayUnknown} value={isMonth} onChange={switchForm} />;
  return isMonth ? (
    <MonthField {...field} beside={beside} value={value} onChange={onChange} />
  ) : (
    <DateField {...field} beside={beside} value={day} onChange={changeDay} />
  );
}
