import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { VirtualList } from '@/components/ui/VirtualList';
import { rowDescriber } from '@/documents/import/describeRow';
import type { ImportPlan } from '@/documents/import/plan';
import { tickOf } from '@/documents/import/questions';
import { totalsOf } from '@/documents/import/report';
import type { Import } from '@/hooks/import/useImport';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { YES } from '@/models/doubts';
import { animalLabel } from '@/models/earTag';
import { space } from '@/theme';

import { ImportChoices } from './ImportChoices';
import { PreviewRow } from './PreviewRow';

type Subset = 'problems' | 'updates' | 'held';

interface Props extends Pick<Import, 'answer' | 'lastAnswers'> {
  plan: ImportPlan;
  /** The file's name in a preview; absent in the summary, which lists only the problems. */
  fileName?: string;
  onDownloadErrors(): void;
  children: ReactNode;
}

export function PlanList({
  plan,
  fileName,
  answer,
  lastAnswers,
  onDownloadErrors,
  children,
}: Props): ReactElement {
  const locale = useLocale();
  const { csv } = locale.t;
  const { fleeceUnit } = useSettings();
  const isPreview = fileName !== undefined;
  const [only, setOnly] = useState<Subset | null>(null);
  const totals = useMemo(() => totalsOf(plan), [plan]);
  const describe = useMemo(
    () => rowDescriber(plan, locale, fleeceUnit, currentDay()),
    [plan, locale, fleeceUnit],
  );
  const subsets = useMemo(
    () => ({
      problems: plan.rows.filter((row) => row.problems.length > 0),
      updates: plan.rows.filter((row) => row.outcome === 'updated'),
      held: plan.rows.filter((row) => row.hold),
    }),
    [plan],
  );
  const filters = (Object.keys(subsets) as Subset[]).filter((subset) => subsets[subset].length > 0);
  const details = [
    totals.females + totals.males > 0 && csv.bySex(totals.females, totals.males),
    plan.ancestors.length > 0 && csv.ancestors(plan.ancestors.map(animalLabel)),
    totals.unchanged > 0 && csv.unchanged(totals.unchanged),
    totals.withWarnings > 0 && csv.withWarnings(totals.withWarnings),
    plan.passedOverRows.length > 0 && csv.passedOver(plan.passedOverRows),
  ];

  const tickHeld = () =>
    answer(Object.fromEntries(subsets.held.map(({ rowNumber }) => [tickOf(rowNumber), YES])));

  const header = (
    <View style={styles.header}>
      <View>
        {isPreview && <AppText variant="small">{fileName}</AppText>}
        {!plan.blocker && (
          <AppText variant="heading" role="heading" aria-level={2} aria-live="polite">
            {(isPreview ? csv.totals : csv.summary)(totals.added, totals.skipped, totals.updated)}
          </AppText>
        )}
        {details.map((line) => line && <AppText key={line}>{line}</AppText>)}
      </View>
      {isPreview && <ImportChoices plan={plan} totals={totals} answer={answer} lastAnswers={lastAnswers} />}
      <ButtonRow>
        {children}
        {subsets.problems.length > 0 && (
          <Button icon="download" label={csv.downloadErrors} onPress={onDownloadErrors} />
        )}
      </ButtonRow>
      <ChipRow>
        {(isPreview ? filters : []).map((subset) => (
          <Chip
            key={subset}
            role="checkbox"
            label={csv.only[subset]}
            isSelected={only === subset}
            onPress={() => setOnly(only === subset ? null : subset)}
          />
        ))}
      </ChipRow>
      {only === 'held' && totals.heldBack > 1 && (
        <Button label={csv.tickAll(totals.heldBack)} onPress={tickHeld} />
      )}
    </View>
  );

  const previewed = only && filters.includes(only) ? subsets[only] : plan.rows;
  return (
    <VirtualList
      data={isPreview ? previewed : subsets.problems}
      resetKey={plan.sheets}
      renderItem={({ item }) => (
        <PreviewRow plan={plan} row={item} describe={describe} onAnswer={isPreview ? answer : undefined} />
      )}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.sm } });
