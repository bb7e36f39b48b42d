import { checkBirthDate, isExactBirth } from '@/models/birthDates';
import type { Status } from '@/models/enums';

import type { FieldValues } from './readFields';
import { readDates } from '../cells/dateColumn';
import { isUnknownMark } from '../cells/words';
import { addError, addWarning, cellOf, leaveCellOut, type Reading } from '../importRow';

const STATUSES_OF = { death_date: ['Dead', 'Culled'], sale_date: ['Sold', 'Culled'] } as const;
/** What a form or a formula leaves where there is no date. A workbook's day 0 is in 1899. */
const FILLER = /^[0\W]*$|^1899-/;

/** A date of death or of sale is the date of leaving, and gives the status where the row has none. */
export function readSalesAndDeaths(reading: Reading, fields: FieldValues): void {
  const { rows, header, context } = reading;
  for (const column of ['death_date', 'sale_date'] as const) {
    if (header.positions[column] === undefined) continue;
    const dates = readDates(reading, column);
    const statuses: readonly Status[] = STATUSES_OF[column];
    const [status, leftDate] = [fields.status, fields.leftDate].map((values) =>
      rows.map((_, index) => values?.[index] ?? null),
    );
    rows.forEach(({ stored }, index) => {
      const cell = cellOf(reading, index, column);
      if (FILLER.test(cell) || isUnknownMark(cell)) return;
      const date = dates[index];
      if (status[index] === null && (stored?.status ?? 'Active') === 'Active') {
        if (date === null || checkBirthDate(date, context.today))
          return addError(reading, index, column, { code: 'statusUnclear' });
        status[index] = statuses[0];
      }
      if (date === null) return;
      if (!statuses.includes((status[index] ?? stored?.status) as Status))
        addWarning(reading, index, column, { code: 'onlyIfLeft', statuses });
      else if (isExactBirth(date)) leftDate[index] ??= date;
      else leaveCellOut(reading, index, column, { code: 'unreadableDate' });
    });
    Object.assign(fields, { status, leftDate });
  }
}
