// Headings on two rows, where one of the upper row spans several of the lower.

import type { Currency } from '@/models/enums';
import { fold, singleLine } from '@/models/text';

import { readHeader } from './header';
import { isParent, recognizeHeading } from './recognizeHeading';
import { isFilled, type Sheet } from '../table/sheet';

/** The columns under these are about another animal than the row's. */
const OTHER_ANIMAL =
  /^(?:(?:datos|informacion) de(?:l| la| los| las)? )?(?:(?:madre|padre|padrillo|receptora|donante|dam|sire|mother|father|recipient|donor)(s?)|(?:bis)?abuel.*|.*grand.*(?:dam|sire|mother|father)s?|empadre|servicio|mating|service)(?: details)?$/;

/** "Padre" over "Color" and "Arete" gives the unknown "Padre (Color)" and the known "Arete Padre". */
function joined(upper: readonly string[], lower: readonly string[], currency: Currency): string[] {
  const known = (heading: string) => recognizeHeading(heading, currency);
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, position) => {
    const [over, own] = [upper, lower].map((cells) => singleLine(cells[position]?.trim() ?? ''));
    group = over || group;
    if (!own || !group || own === group) return own || over;
    const name = group.replace(/^\S+ de(l| la)? (?=(madre|padre)$)/i, '');
    const other = OTHER_ANIMAL.exec(fold(group));
    const isPlural = Boolean(other?.[1]);
    const phrase = `${own} ${isPlural ? name.slice(0, -1) : name}`;
    if (known(phrase)) return phrase;
    const meaning = known(own);
    const standsAlone = other ? isPlural && meaning && isParent(meaning) : (meaning ?? !known(group));
    return standsAlone ? own : `${group} (${own})`;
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

/** With one heading for each column. `above` then holds the texts of both rows. */
export function withGroupedHeadings(sheet: Sheet, currency: Currency): Sheet {
  const { above, headings, rows } = sheet;
  if (hasSubheadings(sheet, currency)) {
    const [{ cells }, ...rest] = rows;
    return {
      ...sheet,
      above: [...headings, ...cells],
      headings: joined(headings, cells, currency),
      rows: rest,
    };
  }
  // One text at the start of the row is the sheet's title, and one with a colon is a label in it.
  const isGrouped = above.slice(1).some(isFilled) && !above.some((cell) => cell.includes(':'));
  return {
    ...sheet,
    above: [...above, ...headings],
    headings: isGrouped ? joined(above, headings, currency) : headings,
  };
}
