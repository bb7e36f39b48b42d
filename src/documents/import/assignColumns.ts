import { sortByNumber } from '@/models/groups';
import {
  COLUMNS_OF,
  EXPORT_COLUMNS,
  ownColumnsOf,
  type Column,
  type ImportKind,
} from '@/models/importColumns';
import { wordKey } from '@/models/text';

import type { Header } from './header';
import { LEAVE_OUT, type Questions } from './questions';
import { excerpt } from './report';
import { columnLetters, type Sheet } from '../table/sheet';

export interface Assignment {
  header: Header;
  /** Further columns whose cells go into the notes. */
  intoNotes: number[];
  /** The headings of the columns with data that are not read. */
  ignored: string[];
}

/** Every column that holds anything is a question. Its heading may answer it, until the breeder says otherwise. */
export function assignColumns(
  sheet: Sheet,
  known: Header,
  kind: ImportKind,
  questions: Questions,
): Assignment {
  const width = sheet.delimiter === null ? Math.max(...sheet.rows.map(({ cells }) => cells.length)) : 0;
  const headings = Array.from(
    { length: Math.max(known.headings.length, width) },
    (_, position) => known.headings[position] || `(${columnLetters(position)})`,
  );
  const samples = headings.map(
    (_, position) => sheet.rows.find(({ cells }) => cells[position]?.trim())?.cells[position],
  );
  const filled = [...headings.keys()].filter((position) => samples[position]);
  const chosenAt = (position: number) => questions.answers[`column ${position}`];
  const isTaken = (column: Column, by = -1) =>
    column !== 'notes' && filled.some((position) => position !== by && chosenAt(position) === column);

  // A bare "Fecha" among animals may be any date. Any other known heading of the other kind is passed over.
  const assumed = new Map<number | undefined, string>(
    [...known.passedOver].map((position) => [position, LEAVE_OUT]),
  );
  for (const [column, position] of Object.entries(known.positions) as [Column, number][]) {
    const isRead = (COLUMNS_OF[kind] as readonly Column[]).includes(column);
    if (isRead || column !== 'shear_date')
      assumed.set(position, isRead && !isTaken(column, position) ? column : LEAVE_OUT);
  }

  const tagAt = known.positions.ear_tag;
  if (!isTaken('ear_tag') && (tagAt === undefined || chosenAt(tagAt) !== undefined)) {
    const free = filled.filter(
      (position) => !chosenAt(position) && (assumed.get(position) ?? LEAVE_OUT) === LEAVE_OUT,
    );
    const positions = free.length > 0 ? free : filled.filter((position) => !chosenAt(position));
    const choices = positions.map((position) => `${columnLetters(position)}: ${excerpt(headings[position])}`);
    const answer = questions.ask({
      id: 'tagColumn',
      memoryKey: 'tag column',
      kind: 'tagColumn',
      rows: 0,
      choices,
    });
    assumed.set(positions[choices.indexOf(answer!)], 'ear_tag');
  }

  const uses = sortByNumber(ownColumnsOf(kind), (column) => Number(column !== 'notes'));
  const header: Header = { ...known, headings, positions: {}, units: {} };
  const assignment: Assignment = { header, intoNotes: [], ignored: [] };
  headings.forEach((heading, position) => {
    const text = samples[position];
    // The export's own bookkeeping is not hers to reassign.
    const isBookkeeping = EXPORT_COLUMNS.some((column) => known.positions[column] === position);
    const use =
      text && !isBookkeeping
        ? questions.ask({
            id: `column ${position}`,
            memoryKey: known.headings[position] ? `${kind} column ${wordKey(heading)}` : undefined,
            kind: 'column',
            heading,
            text,
            rows: 0,
            choices: [LEAVE_OUT, ...uses.filter((column) => !isTaken(column, position))],
            assumed: assumed.get(position),
          })
        : assumed.get(position);
    const isAsHeaded = known.positions[use as Column] === position;
    if (!use || use === LEAVE_OUT) return void (text && assignment.ignored.push(heading));
    if (use === 'notes' && !isAsHeaded) return void assignment.intoNotes.push(position);
    header.positions[use as Column] = position;
    if (isAsHeaded) header.units[use as Column] = known.units[use as Column];
  });
  return assignment;
}
