import type { Currency } from '@/models/enums';
import type { ImportIssue } from '@/models/importIssues';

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

/** Reads values by the decimal mark that the column shows or, if it shows none, that the separator implies. */
export function readAmounts(
  cells: readonly string[],
  delimiter: string,
  currency: Currency,
): (number | null | ImportIssue)[] {
  const ownSign = signPattern(currency);
  const texts = cells.map((cell) => cell && cell.replace(ownSign, '').trim());
  const showsMark = (mark: Mark) =>
    texts.some(
      (text) => text.includes(mark) && DECIMALS.exec(text)?.[1] === mark && parse(text, mark) !== undefined,
    );
  const showsPoint = showsMark('.');
  const showsComma = showsMark(',');
  const isMixed = showsPoint && showsComma;
  const columnMark = showsComma || (!showsPoint && delimiter === ';') ? ',' : '.';

  return texts.map((text) => {
    if (text === '') return null;
    const ownMark = isMixed ? (DECIMALS.exec(text)?.[1] as Mark | undefined) : undefined;
    if (isMixed && !ownMark && /^\d+[.,]\d{3}/.test(text)) return { code: 'mixedDecimalMarks' };
    const amount = parse(text, ownMark ?? columnMark);
    if (amount !== undefined) return amount;
    if (isUnknownMark(text)) return null;
    return hasCurrencySign(text) && !text.startsWith('-')
      ? { code: 'foreignCurrency', currency }
      : { code: 'unreadableAmount', decimalMark: columnMark };
  });
}
