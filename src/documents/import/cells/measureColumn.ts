import { valuesOf, type CellReading, type Reading } from '@/documents/import/importRow';
import { cellsAt } from '@/documents/table/sheet';
import { FLEECE_UNITS } from '@/models/enums';
import type { Column } from '@/models/importColumns';
import type { Range } from '@/models/issues';
import { wordKey } from '@/models/text';
import { roundTo } from '@/models/units';

import { factorOf, GRAM } from './unitNames';
import { isUnknownMark } from './words';

const FIGURE = /^(\d+[.,]?\d*|[.,]\d+) ?([a-zµμ%]*)\.?$/;
/** Few staples are shorter in millimetres, or longer in centimetres. */
const SHORTEST_STAPLE_MM = 30;

/** The factor for figures without a unit of their own. Where two units are in common use, it asks. */
function columnFactor(
  { header, questions }: Reading,
  column: Column,
  bare: readonly number[],
): number | undefined {
  // No fleece has a comfort factor of 1% or less, so such a column holds fractions.
  if (column === 'comfort_factor' && bare.every((figure) => figure <= 1)) return 100;
  const named = header.units[column];
  if (named) return factorOf(column, named);
  const isWeight = column === 'fleece_weight' || column === 'birth_weight';
  const isOpen =
    isWeight ||
    (column === 'staple_length' &&
      bare.filter((figure) => figure < SHORTEST_STAPLE_MM).length * 2 >= bare.length);
  if (!isOpen || bare.length === 0) return 1;
  const unit = questions.ask<string>({
    id: `unit ${column}`,
    memoryKey: `unit ${wordKey(header.headings[header.positions[column]!])}`,
    kind: 'unit',
    column,
    heading: header.headings[header.positions[column]!],
    text: String(bare[0]),
    rows: bare.length,
    choices: isWeight ? FLEECE_UNITS : ['cm', 'mm', 'in'],
  });
  return unit === null ? undefined : factorOf(column, unit);
}

/** Figures in the stored unit, rounded to their field's decimals. No measure reaches a thousand, so either mark is decimal. */
export function readMeasures(reading: Reading, column: Column, { decimals }: Range): (number | null)[] {
  const { sheet, header } = reading;
  const position = header.positions[column]!;
  const cells = cellsAt(sheet, position).map((cell, index) => {
    const typed = sheet.typedCell?.(sheet.rows[index], position);
    if (typeof typed?.number === 'number') return { figure: typed.number, unit: '' };
    const [, text, unit] = FIGURE.exec(cell.toLowerCase()) ?? [];
    return text ? { figure: Number(text.replace(',', '.')), unit, isGrouped: /[.,]\d{3}$/.test(text) } : cell;
  });
  const bare = cells.flatMap((cell) => (typeof cell !== 'string' && cell.unit === '' ? cell.figure : []));
  const factor = columnFactor(reading, column, bare);

  const figures = cells.map((cell): CellReading<number> => {
    if (typeof cell === 'string')
      return cell === '' || isUnknownMark(cell) ? null : { code: 'unreadableNumber' };
    const times = cell.unit === '' ? factor : factorOf(column, cell.unit);
    if (times === undefined) return { code: cell.unit === '' ? 'unitUnknown' : 'unreadableNumber' };
    // Only grams reach a thousand: "2,495" of them is 2.495 kg.
    return roundTo(times === GRAM && cell.isGrouped ? cell.figure : cell.figure * times, decimals);
  });
  return valuesOf(reading, column, figures);
}
