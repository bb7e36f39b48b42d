import { english } from '@/i18n/en';
import { spanish } from '@/i18n/es';
import { columnLabels } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { TEMPLATE_COLUMNS } from '@/models/importColumns';

import type { ImportPlan } from './plan';
import { describeProblem, excerpt, headingOf } from './report';

export interface TextFile {
  name: string;
  text: string;
}

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Also after a separator, since a spreadsheet set to the other one splits the cell there. */
const FORMULA_START = /(^|[,;\t])([\s"]*)(?=[=+\-@])/g;

function writeCell(text: string): string {
  const inert = text.replace(FORMULA_START, "$1'$2");
  return /[",;\s]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

function writeCsv(name: string, rows: readonly (readonly string[])[], { format }: Locale): TextFile {
  // Where decimals take a comma, Excel splits columns at semicolons.
  const separator = format.decimalMark() === ',' ? ';' : ',';
  const lines = rows.map((cells) => `${cells.map(writeCell).join(separator)}\r\n`);
  return { name: `${name}.csv`, text: BYTE_ORDER_MARK + lines.join('') };
}

/** The English headings are the columns' own names, and the Spanish ones those of the screens. */
export function templateFile(locale: Locale, language: Locale['language']): TextFile {
  const labels = columnLabels(spanish);
  const headings = language === 'es' ? TEMPLATE_COLUMNS.map((column) => labels[column]) : TEMPLATE_COLUMNS;
  return writeCsv({ en: english, es: spanish }[language].csv.templateFile, [headings], locale);
}

export function errorListFile(plan: ImportPlan, locale: Locale): TextFile {
  const { csv } = locale.t;
  const lines = plan.rows.flatMap((row) =>
    row.problems.map((problem) => [
      String(row.rowNumber),
      csv.level[problem.level],
      excerpt(row.earTag),
      headingOf(plan, problem, locale),
      excerpt(problem.value),
      describeProblem(plan, row, problem, locale),
    ]),
  );
  return writeCsv(csv.errorListFile, [csv.errorListHeadings, ...lines], locale);
}
