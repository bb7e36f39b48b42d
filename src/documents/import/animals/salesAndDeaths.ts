import type { Status } from '@/models/enums';

import type { FieldValues } from './readFields';
import { readDays } from '../cells/dateColumn';
import { addWarning, cellOf, type Reading } from '../importRow';

const STATUSES_OF = { death_date: ['Dead', 'Culled'], sale_date: ['Sold', 'Culled'] } as const;

/** A date of death or of sale is the date of leaving, and gives the status where the row has none. */
export function readSalesAndDeaths(reading: Reading, fields: FieldValues): void {
  const { rows, header } = reading;
  for (const column of ['death_date', 'sale_date'] as const) {
    if (header.positions[column] === undefined) continue;
    const days = readDays(reading, column);
    const statuses: readonly Status[] = STATUSES_OF[column];
    const [status, leftDate] = [fields.status, fields.leftDate].map((values) =>
      rows.map((_, index) => values?.[index] ?? null),
    );
    rows.forEach(({ stored }, index) => {
      const hasLeft = stored && stored.status !== 'Active';
      if (!hasLeft && /\d{2}/.test(cellOf(reading, index, column))) status[index] ??= statuses[0];
      if (days[index] === null) return;
      if (statuses.includes((status[index] ?? stored?.status) as Status)) leftDate[index] ??= days[index];
      else addWarning(reading, index, column, { code: 'onlyIfLeft', statuses });
    });
    Object.assign(fields, { status, leftDate });
  }
}
