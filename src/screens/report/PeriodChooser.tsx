import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceField } from '@/components/form/ChoiceField';
import { YearStepper } from '@/components/form/YearStepper';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import type { ShownReport } from '@/hooks/report/useHerdReport';
import { useLocale } from '@/hooks/useLocale';
import { monthsOf, type Period } from '@/models/period';
import { space } from '@/theme';

export function PeriodChooser({
  report: { period, setPeriod, today },
}: {
  report: ShownReport;
}): ReactElement {
  const { t, format } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const year = period.slice(0, 4);
  const nameOf = (each: Period) => (each === year ? t.report.wholeYear : format.month(Number(each.slice(5))));

  function changeYear(other: number): void {
    const sameMonth = other + period.slice(4);
    setPeriod(sameMonth <= today ? sameMonth : String(other));
  }

  function choose(chosen: Period): void {
    setChoosing(false);
    setPeriod(chosen);
  }

  return (
    <View style={styles.row}>
      <YearStepper year={Number(year)} last={parseInt(today, 10)} onChange={changeYear} />
      <Chip role="button" icon="menu-down" label={nameOf(period)} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Dialog title={year} onDismiss={() => setChoosing(false)}>
          <ChoiceField
            label={t.report.month}
            choices={[year, ...monthsOf(year, today)]}
            labelOf={nameOf}
            value={period}
            onChange={choose}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
});
