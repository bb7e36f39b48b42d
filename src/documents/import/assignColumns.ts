import { cellsAt, columnLetters, type Sheet } from '@/documents/table/sheet';
import { COLUMNS_OF, type Column, type ImportKind } from '@/models/importColumns';

import type { Header } from './header';
import { LEAVE_OUT, Questions } from './questions';

export interface Assignment {
  header: Header;
  /** Further columns whose cells go into the notes. */
  intoNotes: number[];
  /** The headings of the columns with data that are not read. */
  ignored: string[];
}

/** Keeps the columns that this kind of import reads, and asks about each unknown one that holds anything. */
export function assignColumns(
  sheet: Sheet,
  known: Header,
  kind: ImportKind,
  questions: Questions,
): Assignment {
  const columns: readonly Column[] = COLUMNS_OF[kind];
  const positions: Header['positions'] = {};
  for (const column of columns)
    if (known.positions[column] !== undefined) positions[column] = known.positions[column];
  const read = new Set(Object.values(positions));
  // A bare "Fecha" among animals may be any date.
  const unasked = new Set(Object.values({ ...known.positions, shear_date: undefined }));

  const intoNotes: number[] = [];
  const ignored: string[] = [];
  const headings = known.headings.map((heading, position) => heading || `(${columnLetters(position)})`);
  headings.forEach((heading, position) => {
    if (read.has(position)) return;
    const filled = cellsAt(sheet, position).filter(Boolean);
    if (filled.length === 0) return;
    const choices = [
      LEAVE_OUT,
      ...columns.filter((column) => column === 'notes' || positions[column] === undefined),
    ];
    const answer =
      unasked.has(position) || known.passedOver.has(position)
        ? null
        : questions.ask({
            id: `column ${position}`,
            kind: 'column',
            heading,
            text: filled[0],
            rows: filled.length,
            choices,
          });
    if (answer === null || answer === LEAVE_OUT) ignored.push(heading);
    else if (answer === 'notes') intoNotes.push(position);
    else positions[answer as Column] = position;
  });
  return { header: { ...known, headings, positions }, intoNotes, ignored };
}
