import { memoize } from '@/models/memoize';
import { forEachInSteps, type Steps } from '@/models/steps';

import { checkUnpackedSize } from './workbookParts';

/** A sheet's XML, taken apart so that any of its rows can stand between its start and its end. */
export interface SheetMarkup {
  start: string;
  /** Those that hold anything, each with its number and its texts. */
  rows: string[];
  /** How many of them show a value, and not only a formula. */
  shownRows: number;
  end: string;
  /** In place of the end, with the merged cells. */
  wholeEnd: string;
  /** A plain shared text needs no parsing. Its cell holds its place as an error, which no real error looks like. */
  plainAt(place: string): string | undefined;
}

const ROW_START = /<(?:\w+:)?row(?=[\s/>])/;
const HOLDS_ANYTHING = /<(?:\w+:)?(?:v|f|is)[\s>]|<(?:\w+:)?f\//;
const SHOWS_A_VALUE = /<(?:\w+:)?[vt](?: [^>]*[^/>])?>\s*[^<\s]/;
const SHARED_CELL =
  /\st\s*=\s*["']s["']([^>/]*>)\s*(?:<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>\s*)?)?<(\w+:|)v\b[^>]*>\s*(\d+)\s*<\/\2v>/g;
/** Only a number is read by its style, and the library looks up that of every cell. */
const UNUSED_STYLE = /(<c(?: r="\w+")?) s="\d+"(?=\/>| t="s")/g;
const PLAIN_TEXT = /^<t>([^<_&\r]*[^<_&\s])<\/t>$/;
/** What follows a shared text itself, from its reading aids on. */
const AFTER_TEXT = /<(?:\w+:)?(?:rPh|phoneticPr)\b[^]*|<\/(?:\w+:)?(?:si|sst)>[^]*/;
/** A cell can hold plain text and then runs in another style. The library reads only the runs: "3" of "A-3". */
const TEXT_BEFORE_RUN = /(<(?:\w+:)?is>\s*)(<(\w+:|)t\b[^>]*>[^<]*<\/\3t>)(?=\s*<\3r>)/g;

/** `xml` may be only the start of the sheet, and its last row is then left out. */
export function* sheetMarkup(xml: string, sharedTexts: readonly string[]): Steps<SheetMarkup> {
  const prefix = /<(\w+:|)worksheet\b/.exec(xml)![1];
  const end = `</${prefix}sheetData></${prefix}worksheet>`;
  const endAt = xml.lastIndexOf(`</${prefix}sheetData>`);
  const [start, ...pieces] = xml.slice(0, endAt < 0 ? undefined : endAt).split(ROW_START);
  if (endAt < 0) pieces.pop();

  const textAt = memoize((place: string) => sharedTexts[Number(place)]?.replace(AFTER_TEXT, '') ?? '');
  const plainAt = memoize((place: string) => PLAIN_TEXT.exec(textAt(place))?.[1]);
  const inline = (_: string, rest: string, own: string, place: string) =>
    plainAt(place) === undefined
      ? ` t="inlineStr"${rest}<${own}is>${textAt(place)}</${own}is>`
      : ` t="e"${rest}<${own}v>${place}</${own}v>`;
  const markup: SheetMarkup = {
    start,
    rows: [],
    shownRows: 0,
    end,
    wholeEnd: endAt < 0 ? end : xml.slice(endAt),
    plainAt,
  };
  let rowNumber = 0;
  let length = 0;
  yield* forEachInSteps(pieces, (piece) => {
    const given = /^[^>]*\br=["'](\d+)/.exec(piece);
    rowNumber = given ? Number(given[1]) : rowNumber + 1;
    if (!HOLDS_ANYTHING.test(piece)) return;
    const bare = piece.replace(UNUSED_STYLE, '$1');
    const cells = sharedTexts.length > 0 ? bare.replace(SHARED_CELL, inline) : bare;
    const whole = cells.includes('r>') ? cells.replace(TEXT_BEFORE_RUN, '$1<$3r>$2</$3r>') : cells;
    checkUnpackedSize((length += whole.length));
    markup.rows.push(`<${prefix}row${given ? '' : ` r="${rowNumber}"`}${whole}`);
    if (SHOWS_A_VALUE.test(whole)) markup.shownRows++;
  });
  return markup;
}
