// Headings on two rows, where one of the upper row spans several of the lower.

import type { Currency } from '@/models/enums';
import { fold, singleLine } from '@/models/text';

import { readHeader } from './header';
import { isParent, recognizeHeading } from './recognizeHeading';
import { isFilled, type Sheet } from '../table/sheet';

/** The columns under a heading with one of these words are about another animal than the row's. */
const OTHER_ANIMAL =
  /\b(?:madre(?! de dios)|mama|padre|papa|padrillo|progenitora?|reproductora?|receptora|donante|(?:bis)?abuel[oa]|[mp]atern[oa]|empadre|servicio|(?:grand)?(?:dam|sire|mother|father|parent)|recipient|donor|mating|service)(e?s)?\b/;
const FILLERS = /^(?:(?:datos|informacion|identificacion) )?(?:de(?:l| la| los| las)? )?| details$/g;

/** "Padre" over "Color" and "Arete" gives the unknown "Padre (Color)" and the known "Arete Padre". */
function joined(upper: readonly string[], lower: readonly string[], currency: Currency): string[] {
  const known = (heading: string) => recognizeHeading(heading, currency);
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, position) => {
    const [over, own] = [upper, lower].map((cells) => singleLine(cells[position]?.trim() ?? ''));
    group = over || group;
    if (!own || !group || own === group) return own || over;
    const name = fold(group).replace(/:$/, '').replace(FILLERS, '');
    const other = OTHER_ANIMAL.exec(name);
    const isPlural = Boolean(other?.[1]);
    const phrase = `${own} ${isPlural ? name.slice(0, -1) : name}`;
    if (known(phrase)) return phrase;
    const meaning = known(own);
    // Each measure has a spread, and only the micron's is kept.
    const isOwn =
      meaning?.column === 'sd'
        ? known(group)?.column === 'micron'
        : (meaning ?? (group.includes(':') || !known(group)));
    return (other ? isPlural && meaning && isParent(meaning) : isOwn) ? own : `${group} (${own})`;
  });
}

function hasSubheadings({ headings, rows }: Sheet, currency: Currency): boolean {
  if (rows.length < 2) return false;
  const below = rows[0].cells.map((cell) => cell.trim());
  const isSpanned = below.some((cell, position) => cell && !headings[position]?.trim());
  const { ear_tag: tagAt, sex: sexAt } = readHeader(headings, currency).positions;
  const mayBeAnimal = tagAt === undefined || below[tagAt] || below[sexAt!];
  return isSpanned && !mayBeAnimal && below.some((cell) => recognizeHeading(cell, currency));
}

export interface HeadedSheet extends Sheet {
  /** As they were written. */
  headingRows: string[][];
}

/** With one heading for each column. */
export function withGroupedHeadings(sheet: Sheet, currency: Currency): HeadedSheet {
  const { above, headings, rows } = sheet;
  if (hasSubheadings(sheet, currency)) {
    const [{ cells }, ...rest] = rows;
    return {
      ...sheet,
      headingRows: [above, headings, cells],
      headings: joined(headings, cells, currency),
      rows: rest,
    };
  }
  // One text at the start of the row is the sheet's title, unless it is a parent and nothing more.
  const isGrouped = above.slice(1).some(isFilled) || /^(madre|padre|dam|sire)$/i.test(above[0]?.trim() ?? '');
  return {
    ...sheet,
    headingRows: [above, headings],
    headings: isGrouped ? joined(above, headings, currency) : headings,
  };
}
