import { columnLabels } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import type { ParentRole, Sex } from '@/models/enums';
import { singleLine } from '@/models/text';

import type { ImportRow, Problem } from './importRow';
import type { ImportPlan } from './plan';
import { UPDATE } from './questions';

const MAX_QUOTED = 60;

/** A skipped row that other rows name as their parent. */
interface BlockingRow {
  rowNumber: number;
  role: ParentRole;
  offspring: number;
}

export interface ImportTotals {
  added: number;
  updated: number;
  /** Without an update these count as skipped too. */
  unchanged: number;
  skipped: number;
  /** Held back, and not ticked. They count as skipped too. */
  heldBack: number;
  females: number;
  males: number;
  withWarnings: number;
  lostLinks: number;
  /** Most offspring first. */
  blockingRows: BlockingRow[];
}

export function totalsOf({ rows, answers }: ImportPlan): ImportTotals {
  const lostLinks = rows.flatMap((row) => row.problems.filter((problem) => problem.dropsLink));
  const blocking = new Map<string, BlockingRow>();
  for (const { issue, column } of lostLinks) {
    if (issue.code !== 'parentSkipped') continue;
    const role = column === 'sire_tag' ? 'sire' : 'dam';
    const key = `${issue.parentRow} ${role}`;
    blocking.set(key, {
      rowNumber: issue.parentRow,
      role,
      offspring: (blocking.get(key)?.offspring ?? 0) + 1,
    });
  }
  const count = (outcome: ImportRow['outcome']) => rows.filter((row) => row.outcome === outcome).length;
  const added = (sex: Sex) =>
    rows.filter(({ outcome, animal }) => outcome === 'added' && animal?.sex === sex).length;
  return {
    added: count('added'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    skipped: count('skipped') + count('unticked') + (answers[UPDATE] ? 0 : count('unchanged')),
    heldBack: rows.filter(({ outcome, hold }) => hold && outcome === 'unticked').length,
    females: added('F'),
    males: added('M'),
    withWarnings: rows.filter(
      (row) => row.outcome !== 'skipped' && row.outcome !== 'unticked' && row.problems.length > 0,
    ).length,
    lostLinks: lostLinks.length,
    blockingRows: [...blocking.values()].sort((a, b) => b.offspring - a.offspring),
  };
}

/** A cell cut down to what a message can quote. */
export function excerpt(value: string): string {
  return singleLine(value.length > MAX_QUOTED ? `${value.slice(0, MAX_QUOTED)}…` : value);
}

/** The file's own heading, which is what the breeder will look for. */
export function headingOf({ header }: ImportPlan, { column }: Problem, { t }: Locale): string {
  return column === null
    ? ''
    : excerpt(header.headings[header.positions[column]!] ?? columnLabels(t)[column]);
}

/** Names the row, the column, the value found and what would be accepted. */
export function describeProblem(plan: ImportPlan, row: ImportRow, problem: Problem, locale: Locale): string {
  const { csv } = locale.t;
  const place = [csv.row(row.rowNumber), headingOf(plan, problem, locale)].filter(Boolean).join(', ');
  const found = problem.value === '' ? `(${csv.emptyCell})` : `"${excerpt(problem.value)}"`;
  const effect = problem.dropsLink ? csv.leftUnlinked : problem.dropsCell && csv.leftEmpty;
  return [`${place} ${found}:`, locale.issue(problem.issue), effect].filter(Boolean).join(' ');
}
