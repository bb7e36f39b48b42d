// A workbook, written and packed a few rows at a time. The markup is our own because every byte of it costs time to
// pack: a library's writer takes four times as long over a large book.
import { escape } from 'html-escaper';

import { isExactBirth } from '@/models/birthDates';
import { dayNumber } from '@/models/dates';
import { inParts } from '@/models/groups';
import { memoize } from '@/models/memoize';
import { asPart, type Steps } from '@/models/steps';

import { frameParts, SHEET_NAMESPACE, STYLE } from './workbookFrame';
import { ZipWriter, type EntryWriter } from '../zip/writeZip';

/** A word is text that no edit could turn into a number. A day that is only a year or a month stays text. */
export type ColumnType = Exclude<keyof typeof STYLE, 'heading'>;
type Value = string | number | null | undefined;

/** Cells name a text by its place in one list for the whole workbook. */
type PlaceOfText = (text: string) => number;

export interface OutColumn<Item> {
  heading: string;
  type: ColumnType;
  valueOf(item: Item): Value;
}

export interface OutSheet {
  name: string;
  cellCount: number;
  write(entry: EntryWriter, placeOf: PlaceOfText): Steps<void>;
}

const WIDTH = { min: 14, max: 50, sampledRows: 200 };
const CELLS_PER_STEP = 4000;
/** Excel's number for 1 January 1970, and the first day that it numbers rightly. */
const EPOCH = 25_569;
const FIRST_NUMBERED_DAY = '1900-03-01';
/** XML can't hold control characters, these two or half of a pair, and Excel reads "_x0041_" as "A". */
const NEEDS_ESCAPE =
  /_(?=x[\da-f]{4})|[\0-\b\v-\x1f\ufffe\uffff]|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/gi;
const IS_PLAIN = /^[a-z\d|.:-]+( [a-z\d|.:-]+)*$/i;

function textMarkup(text: string): string {
  if (IS_PLAIN.test(text)) return `<t>${text}</t>`;
  const safe = text.replace(
    NEEDS_ESCAPE,
    (mark) => `_x${mark.charCodeAt(0).toString(16).padStart(4, '0').toUpperCase()}_`,
  );
  return `<t xml:space="preserve">${escape(safe)}</t>`;
}

/** A cell has no address, so an empty one must hold its place. */
function cellWriter(type: keyof typeof STYLE, placeOf: PlaceOfText): (value: Value) => string {
  const start = STYLE[type] === 0 ? '<c' : `<c s="${STYLE[type]}"`;
  return memoize((value) => {
    if (value === null || value === undefined || value === '') return `${start}/>`;
    if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
    const isDay = type === 'day' && isExactBirth(value) && value >= FIRST_NUMBERED_DAY;
    return isDay
      ? `${start}><v>${dayNumber(value) + EPOCH}</v></c>`
      : `${start} t="s"><v>${placeOf(value)}</v></c>`;
  });
}

function columnsMarkup<Item>(items: readonly Item[], columns: readonly OutColumn<Item>[]): string {
  const sample = items.slice(0, WIDTH.sampledRows);
  const all = columns.map(({ heading, type, valueOf }, index) => {
    const texts = [heading, ...sample.map(valueOf)].filter((value) => typeof value === 'string');
    const width = Math.min(WIDTH.max, Math.max(WIDTH.min, ...texts.map(({ length }) => length + 3)));
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1" style="${STYLE[type]}"${type === 'hidden' ? ' hidden="1"' : ''}/>`;
  });
  return `<cols>${all.join('')}</cols>`;
}

export function textColumn<Item>(heading: string, valueOf: OutColumn<Item>['valueOf']): OutColumn<Item> {
  return { heading, type: 'text', valueOf };
}

export function wordColumn<Item>(heading: string, valueOf: OutColumn<Item>['valueOf']): OutColumn<Item> {
  return { heading, type: 'word', valueOf };
}

export function outSheet<Item>(
  name: string,
  items: readonly Item[],
  columns: readonly OutColumn<Item>[],
): OutSheet {
  function* write(entry: EntryWriter, placeOf: PlaceOfText): Steps<void> {
    const frozen = '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>';
    entry.write(
      `<?xml version="1.0" encoding="UTF-8"?><worksheet xmlns="${SHEET_NAMESPACE}"><sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews>` +
        `${columnsMarkup(items, columns)}<sheetData><row>${columns.map(({ heading }) => cellWriter('heading', placeOf)(heading)).join('')}</row>`,
    );
    const cells = columns.map(({ type }) => cellWriter(type, placeOf));
    const rowsPerStep = Math.ceil(CELLS_PER_STEP / columns.length);
    for (let first = 0; first < items.length; first += rowsPerStep) {
      yield first / items.length;
      const markup: string[] = [];
      for (let row = first; row < first + rowsPerStep && row < items.length; row++) {
        markup.push('<row>');
        for (let at = 0; at < columns.length; at++) markup.push(cells[at](columns[at].valueOf(items[row])));
        markup.push('</row>');
      }
      entry.write(markup.join(''));
    }
    entry.end('</sheetData></worksheet>');
  }
  return { name, cellCount: (items.length + 1) * columns.length, write };
}

export function* writeWorkbook(sheets: readonly OutSheet[]): Steps<Uint8Array> {
  const zip = new ZipWriter();
  for (const [path, xml] of Object.entries(frameParts(sheets.map(({ name }) => name))))
    zip.add(path).end(xml);
  const total = sheets.reduce((sum, { cellCount }) => sum + cellCount, 0);
  const texts: string[] = [];
  const placeOf = memoize((text: string) => texts.push(text) - 1);
  let written = 0;
  for (const [index, { cellCount, write }] of sheets.entries()) {
    yield* asPart(
      write(zip.add(`xl/worksheets/sheet${index + 1}.xml`), placeOf),
      written / total,
      cellCount / total,
    );
    written += cellCount;
  }
  // Much of this is ids, which take four times as long to pack as a sheet does.
  const list = zip.add('xl/sharedStrings.xml', { packsEvery: 2 });
  list.write(`<?xml version="1.0" encoding="UTF-8"?><sst xmlns="${SHEET_NAMESPACE}">`);
  for (const part of inParts(texts, CELLS_PER_STEP)) {
    yield 1;
    list.write(part.map((text) => `<si>${textMarkup(text)}</si>`).join(''));
  }
  list.end('</sst>');
  return zip.end();
}
