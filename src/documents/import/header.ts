import { isFilled, MAX_COLUMNS } from '@/documents/table/sheet';
import type { Currency } from '@/models/enums';
import type { Column } from '@/models/importColumns';
import { fold, singleLine, wordKey } from '@/models/text';

import { recognizeHeading, type KnownHeading } from './recognizeHeading';

export interface Header {
  headings: string[];
  /** Where each column that the file has stands. */
  positions: Partial<Record<Column, number>>;
  /** The unit that a column's heading names. */
  units: Partial<Record<Column, string>>;
  /** Known columns that no import reads. */
  passedOver: Set<number>;
  /** Among those, the dams that only carried the cria. */
  recipient?: number;
}

const NUMBER_WORD = /\b(n|no|nro|num|numero)\b/;
const ID_WORD = /\bid\b/;

/** Leaves a column to be asked about where another heading puts its meaning in doubt. */
function dropDoubtful({ headings, positions }: Header, known: readonly (KnownHeading | undefined)[]): void {
  // Beside both "Código" and "Arete", "Código padre" holds codes, which would match other animals' tags.
  const isCode = (heading = '') => wordKey(heading).includes('codigo');
  const hasCodes = known.some((found, position) => found?.column === 'ear_tag' && isCode(headings[position]));
  if (hasCodes && !isCode(headings[positions.ear_tag!])) {
    for (const column of ['sire_tag', 'dam_tag'] as const)
      if (isCode(headings[positions[column]!])) delete positions[column];
  }
  // So does "N° madre" beside a column of row numbers, and "Sire (ID)" beside one of ids.
  for (const word of [NUMBER_WORD, ID_WORD]) {
    if (
      !headings.some((heading) => word.test(fold(heading)) && wordKey(fold(heading).replace(word, '')) === '')
    )
      continue;
    for (const column of ['sire_tag', 'dam_tag'] as const) {
      const heading = fold(headings[positions[column]!] ?? '');
      if (word.test(heading) && !/arete|tag/.test(heading)) delete positions[column];
    }
  }
  // Nothing tells which of two alike to use, such as "Arete (izquierdo)" and "Arete (derecho)".
  known.forEach((found, position) => {
    const chosen = positions[found?.column as Column];
    if (
      chosen !== undefined &&
      chosen !== position &&
      known[chosen]!.rank === found!.rank &&
      known[chosen]!.unit === found!.unit
    )
      delete positions[found!.column!];
  });
}

function readEachHeading(
  cells: readonly string[],
  currency: Currency,
): [Header, (KnownHeading | undefined)[]] {
  const headings = cells.map((cell) => singleLine(cell.trim()));
  const header: Header = { headings, positions: {}, units: {}, passedOver: new Set() };
  const { positions } = header;
  const known = headings.map((heading) => recognizeHeading(heading, currency));

  known.forEach((found, position) => {
    if (!found) return;
    const { column, rank, unit } = found;
    if (column === null && /rec[ei]p/i.test(headings[position])) header.recipient = position;
    if (column === null) return void header.passedOver.add(position);
    if (rank >= (known[positions[column]!]?.rank ?? Infinity)) return;
    positions[column] = position;
    header.units[column] = unit;
  });

  return [header, known];
}

export function readHeader(cells: readonly string[], currency: Currency): Header {
  const [header, known] = readEachHeading(cells, currency);
  dropDoubtful(header, known);
  return header;
}

/** A tag and two more known headings make a header for certain. With none known, the widest row is the best guess. */
export function headerScore(cells: readonly string[], currency: Currency): number {
  const [{ positions }] = readEachHeading(cells, currency);
  const known = Object.keys(positions).length;
  if (positions.ear_tag !== undefined) return known >= 3 ? Infinity : known + 0.5;
  return known >= 2 ? known : cells.filter(isFilled).length / (MAX_COLUMNS + 1);
}
