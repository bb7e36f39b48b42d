import { isFilled, MAX_COLUMNS } from '@/documents/table/sheet';
import type { Currency } from '@/models/enums';
import type { Column } from '@/models/importColumns';
import { singleLine, wordKey } from '@/models/text';

import { recognizeHeading } from './recognizeHeading';

export interface Header {
  headings: string[];
  /** Where each column that the file has stands. */
  positions: Partial<Record<Column, number>>;
  /** The unit that a column's heading names. */
  units: Partial<Record<Column, string>>;
  /** Known columns that no import reads. */
  passedOver: Set<number>;
  /** The known headings that stand twice. */
  repeated: Map<Column, string>;
}

export function readHeader(cells: readonly string[], currency: Currency): Header {
  const headings = cells.map((cell) => singleLine(cell.trim()));
  const header: Header = { headings, positions: {}, units: {}, passedOver: new Set(), repeated: new Map() };
  const { positions } = header;
  const known = headings.map((heading) => recognizeHeading(heading, currency));
  const seen = new Set<string>();

  known.forEach((found, position) => {
    if (!found) return;
    const { column, rank, unit } = found;
    if (column === null) return void header.passedOver.add(position);
    if (seen.size === seen.add(wordKey(headings[position])).size)
      header.repeated.set(column, headings[position]);
    if (rank >= (known[positions[column]!]?.rank ?? Infinity)) return;
    positions[column] = position;
    header.units[column] = unit;
  });

  // Beside both "Código" and "Arete", "Código padre" holds codes, which would match other animals' tags.
  const isCode = (heading = '') => wordKey(heading).includes('codigo');
  const hasCodes = known.some((found, position) => found?.column === 'ear_tag' && isCode(headings[position]));
  if (hasCodes && !isCode(headings[positions.ear_tag!])) {
    for (const column of ['sire_tag', 'dam_tag'] as const)
      if (isCode(headings[positions[column]!])) delete positions[column];
  }
  // So does "N° madre" beside a column of row numbers.
  if (headings.some((heading) => wordKey(heading) === 'n')) {
    for (const column of ['sire_tag', 'dam_tag'] as const)
      if (/^n(padre|madre)$/.test(wordKey(headings[positions[column]!] ?? ''))) delete positions[column];
  }
  return header;
}

/** A tag and two more known headings make a header for certain. With none known, the widest row is the best guess. */
export function headerScore(cells: readonly string[], currency: Currency): number {
  const { positions } = readHeader(cells, currency);
  const known = Object.keys(positions).length;
  if (positions.ear_tag !== undefined) return known >= 3 ? Infinity : known + 0.5;
  return known >= 2 ? known : cells.filter(isFilled).length / (MAX_COLUMNS + 1);
}
