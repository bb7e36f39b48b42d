import type { Herd } from '@/models/herd';
import type { ImportIssue } from '@/models/importIssues';
import type { Animal, CalendarDay, Preferences } from '@/models/types';

import type { Column } from './columns';

/** What an import needs besides the file. */
export interface ImportContext {
  herd: Herd;
  preferences: Preferences;
  today: CalendarDay;
}

export interface Problem {
  /** An error skips the row; a warning keeps it. */
  level: 'error' | 'warning';
  /** Null when the row as a whole is at fault. */
  column: Column | null;
  value: string;
  issue: ImportIssue;
  dropsLink?: boolean;
}

export interface ImportRow {
  rowNumber: number;
  /** As written, even if the row is skipped. */
  earTag: string;
  /** Null when the row is skipped. Its id is only its row number until it is saved. */
  animal: Animal | null;
  sire: Animal | null;
  dam: Animal | null;
  problems: Problem[];
}

export function rowStatus({ animal, problems }: ImportRow): 'ok' | 'warning' | 'error' {
  if (!animal) return 'error';
  return problems.length > 0 ? 'warning' : 'ok';
}
