import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { currentDay, dayOf, noonOf } from '@/models/dates';

import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { PickerBox } from './PickerBox';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function DateField({
  value,
  onChange,
  startsOnYear,
  allowsFuture,
  ...field
}: DateFieldProps): ReactElement {
  const { t, format, language } = useLocale();
  // iOS's picker has no buttons and reports only a change, so a dialog holds its date until Done.
  const [wheelDate, setWheelDate] = useState<Date | null>(null);
  const limits = () =>
    ({ mode: 'date', maximumDate: allowsFuture ? undefined : noonOf(currentDay()) }) as const;

  function open(): void {
    const start = noonOf(value ?? currentDay());
    if (Platform.OS !== 'android') return setWheelDate(start);
    DateTimePickerAndroid.open({
      ...limits(),
      value: start,
      startOnYearSelection: startsOnYear && value === null,
      onValueChange: (_, date) => onChange(dayOf(date)),
    });
  }

  function accept(date: Date): void {
    setWheelDate(null);
    onChange(dayOf(date));
  }

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        icon="calendar"
        value={value && format.day(value)}
        placeholder={t.form.chooseDate}
        onOpen={open}
        onClear={field.isRequired ? undefined : () => onChange(null)}
      />
      {wheelDate && (
        <Dialog
          title={field.label}
          onDismiss={() => setWheelDate(null)}
          actions={<Button variant="primary" label={t.action.done} onPress={() => accept(wheelDate)} />}
        >
          <DateTimePicker
            {...limits()}
            display="spinner"
            style={styles.wheel}
            themeVariant="light"
            locale={language}
            value={wheelDate}
            onValueChange={(_, date) => setWheelDate(date)}
          />
        </Dialog>
      )}
    </Field>
  );
}

// The wheel has a fixed width, which a narrow dialog must crop evenly.
const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
