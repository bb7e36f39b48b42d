import type { Locale } from '@/i18n/locale';
import type { ParentRole } from '@/models/enums';
import { singleLine } from '@/models/text';

import { PARENT_COLUMN } from './animals/linkParents';
import type { ImportRow, Problem } from './importRow';
import type { ImportPlan } from './plan';
import { ignoredColumns } from './table';

const MAX_QUOTED = 60;

/** A skipped row that other rows name as their parent. */
interface BlockingRow {
  rowNumber: number;
  role: ParentRole;
  offspring: number;
}

export interface ImportTotals {
  valid: number;
  skipped: number;
  females: number;
  males: number;
  withWarnings: number;
  lostLinks: number;
  /** Most offspring first. */
  blockingRows: BlockingRow[];
  ignoredColumns: string[];
}

export function totalsOf({ table, rows, animals }: ImportPlan): ImportTotals {
  const lostLinks = rows.flatMap((row) => row.problems.filter((problem) => problem.dropsLink));
  const blocking = new Map<string, BlockingRow>();
  for (const { issue, column } of lostLinks) {
    if (issue.code !== 'parentSkipped') continue;
    const role = column === PARENT_COLUMN.sire ? 'sire' : 'dam';
    const key = `${issue.parentRow} ${role}`;
    blocking.set(key, {
      rowNumber: issue.parentRow,
      role,
      offspring: (blocking.get(key)?.offspring ?? 0) + 1,
    });
  }
  const females = animals.filter((animal) => animal.sex === 'F').length;
  return {
    valid: animals.length,
    skipped: rows.length - animals.length,
    females,
    males: animals.length - females,
    withWarnings: rows.filter((row) => row.animal && row.problems.length > 0).length,
    lostLinks: lostLinks.length,
    blockingRows: [...blocking.values()].sort((a, b) => b.offspring - a.offspring),
    ignoredColumns: ignoredColumns(table),
  };
}

/** A cell cut down to what a message can quote. */
export function excerpt(value: string): string {
  return singleLine(value.length > MAX_QUOTED ? `${value.slice(0, MAX_QUOTED)}…` : value);
}

/** The file's own heading, which is what the breeder will look for. */
export function headingOf({ table: { header } }: ImportPlan, { column }: Problem): string {
  return column === null ? '' : header.headings[header.positions[column]!];
}

/** Names the row, the column, the value found and what would be accepted. */
export function describeProblem(plan: ImportPlan, row: ImportRow, problem: Problem, locale: Locale): string {
  const { csv } = locale.t;
  const place = [csv.row(row.rowNumber), headingOf(plan, problem)].filter(Boolean).join(', ');
  const found = problem.value === '' ? `(${csv.emptyCell})` : `"${excerpt(problem.value)}"`;
  return `${place} ${found}: ${locale.issue(problem.issue)}${problem.dropsLink ? ` ${csv.leftUnlinked}` : ''}`;
}
