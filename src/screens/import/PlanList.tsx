import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action, ActionRow } from '@/components/Actions';
import { Chip, ChipRow } from '@/components/Chips';
import { LongList } from '@/components/LongList';
import { Notice } from '@/components/Notice';
import { Words } from '@/components/Words';
import type { ImportPlan } from '@/documents/csv/plan';
import { totalsOf, type ImportTotals } from '@/documents/csv/report';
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
        {isPreview && <Words kind="small">{fileName}</Words>}
        <Words kind="heading" role="heading" aria-level={2} aria-live="polite">
          {(isPreview ? csv.totals : csv.summary)(totals.valid, totals.skipped)}
        </Words>
        <Words>{csv.bySex(totals.females, totals.males)}</Words>
        {totals.withWarnings > 0 && <Words>{csv.withWarnings(totals.withWarnings)}</Words>}
      </View>
      {isPreview && <Cautions totals={totals} />}
      <ActionRow>
        {children}
        {hasProblems && <Action icon="download" label={csv.downloadErrors} onPress={onDownloadErrors} />}
      </ActionRow>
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
    <LongList
      data={!isPreview || (hasProblems && problemsOnly) ? problemRows : plan.rows}
      resetKey={plan}
      renderItem={({ item }) => <PreviewRow plan={plan} row={item} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.sm } });
