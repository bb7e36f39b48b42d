import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';

const FIRST_YEAR = 1901;

interface Props {
  year: number;
  last: number;
  onChange(year: number): void;
}

export function YearStepper({ year, last, onChange }: Props): ReactElement {
  const { earlier, later } = useLocale().t.form.year;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={earlier}
        disabled={year <= FIRST_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <AppText variant="heading" aria-live="polite">
        {year}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={later}
        disabled={year >= last}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
