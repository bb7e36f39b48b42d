import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { WrapRow } from '@/components/ui/WrapRow';
import { rowStatus, type ImportRow } from '@/documents/import/importRow';
import type { ImportPlan } from '@/documents/import/plan';
import { describeProblem, excerpt } from '@/documents/import/report';
import { useLocale } from '@/hooks/useLocale';
import { animalFacts } from '@/i18n/animalFacts';
import type { Locale } from '@/i18n/locale';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import type { Animal } from '@/models/types';
import { palette, radius, space } from '@/theme';

const TONES = { ok: 'good', warning: 'caution', error: 'error' } as const;

/** Every field as the app understood it, in the app's own words. */
function understood(row: ImportRow, animal: Animal, locale: Locale): string {
  const { t } = locale;
  const facts = animalFacts(animal, locale, currentDay());
  return [
    ...[facts.sex, facts.breed, facts.birthDate, facts.fiberColor, facts.status, facts.category].map(
      ({ value }) => value,
    ),
    animal.reproStatus !== 'NotApplicable' && facts.reproStatus.value,
    facts.valueAmount.value,
    ...PARENT_ROLES.map((role) => row[role] && `${t.field[role]}: ${animalLabel(row[role])}`),
    animal.notes && excerpt(animal.notes),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PreviewRow = memo(function PreviewRow({
  plan,
  row,
}: {
  plan: ImportPlan;
  row: ImportRow;
}): ReactElement {
  const locale = useLocale();
  const { csv } = locale.t;
  const status = rowStatus(row);
  return (
    <View testID="import-row" style={styles.row}>
      <WrapRow>
        <Badge label={csv.level[status]} tone={TONES[status]} />
        <AppText variant="small">{csv.row(row.rowNumber)}</AppText>
        <AppText variant="strong">{row.animal ? animalLabel(row.animal) : excerpt(row.earTag)}</AppText>
      </WrapRow>
      {row.animal && <AppText variant="small">{understood(row, row.animal, locale)}</AppText>}
      {row.problems.map((problem, index) => (
        <AppText key={index} color={problem.level === 'error' ? palette.error : palette.onCaution}>
          {describeProblem(plan, row, problem, locale)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.card,
  },
});
