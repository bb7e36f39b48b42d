import { writeXlsx } from 'hucre';

/** A workbook from rows by sheet name. A cell may be `{ value, numFmt }`. */
export async function workbookOf(sheets, extras = {}) {
  const isStyled = (cell) => cell?.numFmt !== undefined;
  const toSheet = ([name, rows]) => ({
    name,
    rows: rows.map((cells) => cells.map((cell) => (isStyled(cell) ? cell.value : cell))),
    cells: new Map(
      rows.flatMap((cells, row) =>
        cells.flatMap((cell, column) =>
          isStyled(cell) ? [[`${row},${column}`, { value: cell.value, style: { numFmt: cell.numFmt } }]] : [],
        ),
      ),
    ),
    ...extras,
  });
  return Buffer.from(await writeXlsx({ sheets: Object.entries(sheets).map(toSheet) }));
}
