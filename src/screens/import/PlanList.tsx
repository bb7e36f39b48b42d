import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { VirtualList } from '@/components/ui/VirtualList';
import type { ImportPlan } from '@/documents/import/plan';
import { totalsOf, type ImportTotals } from '@/documents/import/report';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/theme';

import { PreviewRow } from './PreviewRow';

const BLOCKING_ROWS_NAMED = 3;

function Cautions({ totals }: { totals: ImportTotals }): ReactElement {
  const { csv } = useLocale().t;
  const lines = [
    ...totals.blockingRows
      .slice(0, BLOCKING_ROWS_NAMED)
      .map((row) => csv.fixFirst(row.rowNumber, row.role, row.offspring)),
    csv.lostLinks(totals.lostLinks),
  ];
  return (
    <>
      {totals.lostLinks > 0 && <Notice tone="caution" text={lines.join('\n')} />}
      {totals.ignoredColumns.length > 0 && (
        <Notice tone="muted" text={csv.ignoredColumns(totals.ignoredColumns)} />
      )}
    </>
  );
}

interface Props {
  plan: ImportPlan;
  /** The file's name in a preview; absent in the summary, which lists only the problems. */
  fileName?: string;
  onDownloadErrors(): void;
  children: ReactNode;
}

export function PlanList({ plan, fileName, onDownloadErrors, children }: Props): ReactElement {
  const { csv } = useLocale().t;
  const isPreview = fileName !== undefined;
  const [problemsOnly, setProblemsOnly] = useState(false);
  const totals = useMemo(() => totalsOf(plan), [plan]);
  const problemRows = useMemo(() => plan.rows.filter((row) => row.problems.length > 0), [plan]);
  const hasProblems = problemRows.length > 0;

  const header = (
    <View style={styles.header}>
      <View>
        {isPreview && <AppText variant="small">{fileName}</AppText>}
        <AppText variant="heading" role="heading" aria-level={2} aria-live="polite">
          {(isPreview ? csv.totals : csv.summary)(totals.valid, totals.skipped)}
        </AppText>
        <AppText>{csv.bySex(totals.females, totals.males)}</AppText>
        {totals.withWarnings > 0 && <AppText>{csv.withWarnings(totals.withWarnings)}</AppText>}
      </View>
      {isPreview && <Cautions totals={totals} />}
      <ButtonRow>
        {children}
        {hasProblems && <Button icon="download" label={csv.downloadErrors} onPress={onDownloadErrors} />}
      </ButtonRow>
      {isPreview && hasProblems && (
        <ChipRow>
          <Chip
            role="checkbox"
            label={csv.problemsOnly}
            isSelected={problemsOnly}
            onPress={() => setProblemsOnly(!problemsOnly)}
          />
        </ChipRow>
      )}
    </View>
  );
  return (
    <VirtualList
      data={!isPreview || (hasProblems && problemsOnly) ? problemRows : plan.rows}
      resetKey={plan}
      renderItem={({ item }) => <PreviewRow plan={plan} row={item} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.sm } });
