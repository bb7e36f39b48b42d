import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckboxField } from '@/components/form/CheckboxField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { isBirthDate, isExactBirth, MONTHS } from '@/models/birthDates';
import type { Issue } from '@/models/issues';
import type { BirthDate, CalendarDay } from '@/models/types';
import { space } from '@/theme';

/** Stands for a year that is not four digits yet, which the rules must refuse. */
const UNFINISHED = '?';

interface Props {
  value: BirthDate | null;
  issue?: Issue;
  onChange(birth: BirthDate | null): void;
}

interface YearAndMonth {
  year: string;
  month: string | null;
}

function partsOf(birth: BirthDate | null): YearAndMonth {
  const [year = '', month = null] = birth !== null && isBirthDate(birth) ? birth.split('-') : [];
  return { year, month };
}

function birthOf({ year, month }: YearAndMonth): BirthDate | null {
  if (year.trim() === '' && month === null) return null;
  return /^\d{4}$/.test(year.trim()) ? [year.trim(), month].filter(Boolean).join('-') : UNFINISHED;
}

/** A day or, for a breeder who does not know it, a year with or without its month. */
export function BirthDateField({ value, issue, onChange }: Props): ReactElement {
  const { t, format } = useLocale();
  // Both forms are kept, so that ticking the box by mistake loses nothing.
  const [day, setDay] = useState(value !== null && isExactBirth(value) ? value : null);
  const [parts, setParts] = useState(() => partsOf(value));
  const [isApproximate, setApproximate] = useState(value !== null && day === null);

  function changeDay(chosen: CalendarDay | null): void {
    setDay(chosen);
    setParts(partsOf(chosen));
    onChange(chosen);
  }

  function changeParts(changed: Partial<YearAndMonth>): void {
    setParts({ ...parts, ...changed });
    onChange(birthOf({ ...parts, ...changed }));
  }

  function switchForm(toApproximate: boolean): void {
    setApproximate(toApproximate);
    onChange(toApproximate ? birthOf(parts) : day);
  }

  return (
    <View style={styles.fields}>
      {isApproximate ? (
        <>
          <TextField
            label={t.form.birthYear}
            keyboard="digits"
            value={parts.year}
            issue={issue}
            onChange={(year) => changeParts({ year })}
          />
          <ChoiceField
            label={t.form.birthMonth}
            choices={MONTHS}
            labelOf={(month) => format.month(Number(month))}
            value={parts.month}
            onChange={(month) => changeParts({ month })}
            onClear={() => changeParts({ month: null })}
          />
        </>
      ) : (
        <DateField startsOnYear label={t.field.birthDate} value={day} issue={issue} onChange={changeDay} />
      )}
      <CheckboxField label={t.form.dayUnknown} value={isApproximate} onChange={switchForm} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.xs } });
