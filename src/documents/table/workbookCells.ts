import type { CellValue, Sheet as WorkbookSheet } from 'hucre';

import { memoize } from '@/models/memoize';

import { plainText, type TypedCell } from './sheet';

type Library = typeof import('hucre');

/** A year typed in a column of dates is taken for a day of 1905. */
const YEARS = { min: 1900, max: 2100 };

export interface CellReader {
  text(value: CellValue, row: number, column: number): string;
  typed(value: CellValue, row: number, column: number): TypedCell | undefined;
}

/** Reads a sheet's cells by their number formats. */
export function cellReader(
  { cells }: WorkbookSheet,
  is1904: boolean,
  { dateToSerial, formatValue, isDateFormat }: Library,
): CellReader {
  const understand = memoize((written: string) => {
    // The library takes the S of `[$S/-280A]` for seconds, and spells out a General that follows a prefix.
    const code = written
      .replace(/\[\$([^\]-]+)[^\]]*\]/g, '"$1"')
      .replace(/(?<=.)General|General(?=.)/i, '0');
    return {
      code,
      isDate: isDateFormat(code),
      fields: code.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '').toLowerCase(),
    };
  });
  const formatAt = (row: number, column: number, otherwise: string) =>
    understand(cells?.get(`${row},${column}`)?.style?.numFmt ?? otherwise);

  /** A number where the library has taken one for a date. */
  function readDate(value: Date, row: number, column: number): string | number {
    const { isDate, fields } = formatAt(row, column, 'yyyy-mm-dd');
    const serial = dateToSerial(value, is1904);
    if (!isDate || (Number.isInteger(serial) && serial >= YEARS.min && serial <= YEARS.max)) return serial;
    // The library gives UTC midnight. Excel stores a typed "03/2021" as its first day, and shows no day.
    const day = value.toJSON()?.slice(0, 10) ?? '#';
    if (!day.endsWith('-01') || fields.includes('d') || !fields.includes('y')) return day;
    return day.slice(0, day.endsWith('-01-01') && !fields.includes('m') ? 4 : 7);
  }

  return {
    text(value, row, column) {
      if (typeof value === 'string') return /[^ -~]/.test(value) ? plainText(value) : value;
      return String(value instanceof Date ? readDate(value, row, column) : (value ?? ''));
    },
    typed(value, row, column) {
      if (typeof value !== 'number' && !(value instanceof Date)) return undefined;
      const { code, isDate } = formatAt(row, column, 'General');
      const read = value instanceof Date ? readDate(value, row, column) : value;
      const number = typeof read === 'number' ? read : null;
      const isPlain = /^(General|@)$/i.test(code) || (isDate && number !== null);
      return { shown: isPlain ? String(read) : formatValue(number ?? value, code), number };
    },
  };
}
