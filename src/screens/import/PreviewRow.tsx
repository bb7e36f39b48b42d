import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckboxField } from '@/components/form/CheckboxField';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { WrapRow } from '@/components/ui/WrapRow';
import type { ImportRow } from '@/documents/import/importRow';
import type { ImportPlan } from '@/documents/import/plan';
import { isWritten } from '@/documents/import/planRecords';
import { tickOf, type Answers } from '@/documents/import/questions';
import { describeProblem, excerpt } from '@/documents/import/report';
import { useLocale } from '@/hooks/useLocale';
import { NO, YES } from '@/models/doubts';
import { animalLabel } from '@/models/earTag';
import { palette, radius, space } from '@/theme';

const TONES = {
  ok: 'good',
  updated: 'good',
  unchanged: 'muted',
  unticked: 'muted',
  warning: 'caution',
  error: 'error',
} as const;

function statusOf({ outcome, problems }: ImportRow): keyof typeof TONES {
  if (outcome === 'skipped') return 'error';
  if (outcome !== 'added') return outcome;
  return problems.length > 0 ? 'warning' : 'ok';
}

interface Props {
  plan: ImportPlan;
  row: ImportRow;
  describe(row: ImportRow): string[];
  /** Absent once the rows are saved. */
  onAnswer?(answers: Answers): void;
}

export const PreviewRow = memo(function PreviewRow({ plan, row, describe, onAnswer }: Props): ReactElement {
  const locale = useLocale();
  const { csv } = locale.t;
  const status = statusOf(row);
  const animal = row.animal ?? row.unticked?.animal ?? (status === 'error' ? undefined : row.stored);
  return (
    <View testID="import-row" style={styles.row}>
      <WrapRow>
        <Badge label={csv.level[status]} tone={TONES[status]} />
        <AppText variant="small">{csv.row(row.rowNumber)}</AppText>
        <AppText variant="strong">{animal ? animalLabel(animal) : excerpt(row.earTag)}</AppText>
      </WrapRow>
      {describe(row).map((line) => (
        <AppText key={line} variant="small">
          {line}
        </AppText>
      ))}
      {row.problems.map((problem, index) => (
        <AppText key={index} color={problem.level === 'error' ? palette.error : palette.onCaution}>
          {describeProblem(plan, row, problem, locale)}
        </AppText>
      ))}
      {row.hold && <AppText color={palette.onCaution}>{csv.hold[row.hold]}</AppText>}
      {onAnswer && (isWritten(row) || status === 'unticked') && (
        <CheckboxField
          label={csv.tickRow}
          spokenLabel={`${csv.tickRow}: ${row.rowNumber}`}
          value={status !== 'unticked'}
          onChange={(isTicked) => onAnswer({ [tickOf(row.rowNumber)]: isTicked ? YES : NO })}
        />
      )}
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
