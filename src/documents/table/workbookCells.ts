import type { Cell } from 'hucre';

import { memoize } from '@/models/memoize';
import { plainText } from '@/models/text';

import type { TypedCell } from './sheet';

type Library = typeof import('hucre');

/** A year typed in a column of dates is taken for a day of 1905. */
const YEARS = { min: 1900, max: 2100 };

export interface CellReader {
  text(cell: Cell): string;
  typed(cell: Cell | undefined): TypedCell | undefined;
}

/** Reads a workbook's cells by their number formats. */
export function cellReader(
  is1904: boolean,
  { formatValue, isDateFormat, serialToDate }: Library,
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
  const formatOf = ({ style }: Cell) => understand(style?.numFmt ?? 'General');
  const isYear = (value: number) => Number.isInteger(value) && value >= YEARS.min && value <= YEARS.max;

  function dateText(serial: number, fields: string): string {
    // The library gives UTC midnight. Excel stores a typed "03/2021" as its first day, and shows no day.
    const day = serialToDate(serial, is1904).toJSON()?.slice(0, 10) ?? '#';
    if (!day.endsWith('-01') || fields.includes('d') || !fields.includes('y')) return day;
    return day.slice(0, day.endsWith('-01-01') && !fields.includes('m') ? 4 : 7);
  }

  return {
    text(cell) {
      const { value } = cell;
      if (typeof value !== 'number') return plainText(String(value ?? ''));
      const { isDate, fields } = formatOf(cell);
      return isDate && !isYear(value) ? dateText(value, fields) : String(value);
    },
    typed(cell) {
      const value = cell?.value;
      if (typeof value !== 'number') return undefined;
      const { code, isDate, fields } = formatOf(cell!);
      if (isDate && !isYear(value))
        return { shown: formatValue(serialToDate(value, is1904), code), number: null };
      const isPlain = isDate || /^(General|@)$/i.test(code);
      return {
        shown: isPlain ? String(value) : formatValue(value, code),
        number: fields.includes('%') ? value * 100 : value,
      };
    },
  };
}
