import { valuesOf, type CellReading, type Reading } from '@/documents/import/importRow';
import { cellsAt } from '@/documents/table/sheet';
import { AMOUNT_DECIMALS } from '@/models/animalRules';
import type { Currency } from '@/models/enums';
import { roundTo } from '@/models/units';

import { hasCurrencySign, signPattern } from './currencySigns';
import { isUnknownMark } from './words';

type Mark = '.' | ',';

const DECIMALS = /([.,])\d\d?$/;
const PLAIN = { '.': /^\d+(\.\d\d?)?$/, ',': /^\d+$/ };
const GROUPED = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d\d?))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d\d?))?$/,
};

function parse(text: string, mark: Mark): number | undefined {
  if (PLAIN[mark].test(text)) return Number(text);
  const parts = GROUPED[mark].exec(text);
  return parts ? Number(`0${parts[1].replace(/\D/g, '')}.${parts[2] ?? 0}`) : undefined;
}

/**
 * Reads values by the decimal mark that the column shows or, if it shows none, that the separator implies.
 * `currencies` are those of a currency column.
 */
export function readAmounts(
  reading: Reading,
  column: 'value' | 'sale_price',
  currencies: readonly (Currency | null)[] = [],
): (number | null)[] {
  const { sheet, header, context } = reading;
  const position = header.positions[column]!;
  const currencyAt = (index: number) => currencies[index] ?? context.preferences.currency;
  const cells = cellsAt(sheet, position);
  if (!sheet.typedCell && cells.every((cell) => cell === '' || PLAIN['.'].test(cell)))
    return cells.map((cell) => (cell ? Number(cell) : null));
  const texts = cells.map((cell, index) => cell && cell.replace(signPattern(currencyAt(index)), '').trim());
  const typed = sheet.typedCell ? sheet.rows.map((row) => sheet.typedCell!(row, position)) : [];

  const showsMark = (mark: Mark) =>
    texts.some(
      (text, index) =>
        text.includes(mark) &&
        !typed[index] &&
        DECIMALS.exec(text)?.[1] === mark &&
        parse(text, mark) !== undefined,
    );
  const showsPoint = showsMark('.');
  const showsComma = showsMark(',');
  const isMixed = showsPoint && showsComma;
  const columnMark = showsComma || (!showsPoint && sheet.delimiter === ';') ? ',' : '.';

  const amounts = texts.map((text, index): CellReading<number> => {
    if (text === '') return null;
    const currency = currencyAt(index);
    const cell = typed[index];
    if (cell) {
      if (hasCurrencySign(cell.shown.trim().replace(signPattern(currency), '')))
        return { code: 'foreignCurrency', currency };
      if (cell.number !== null) return roundTo(cell.number, AMOUNT_DECIMALS);
    }
    // Money has no third decimal, so after a sign such a mark can only group thousands.
    if (text !== cells[index] && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return Number(text.replace(/\D/, ''));
    const ownMark = isMixed ? (DECIMALS.exec(text)?.[1] as Mark | undefined) : undefined;
    if (isMixed && !ownMark && /^\d+[.,]\d{3}/.test(text)) return { code: 'mixedDecimalMarks' };
    const amount = parse(text, ownMark ?? columnMark);
    if (amount !== undefined) return amount;
    if (isUnknownMark(text)) return null;
    return hasCurrencySign(text) && !text.startsWith('-')
      ? { code: 'foreignCurrency', currency }
      : { code: 'unreadableAmount', decimalMark: columnMark };
  });
  return valuesOf(reading, column, amounts);
}
