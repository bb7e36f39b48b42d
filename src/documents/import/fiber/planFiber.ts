import { readDays } from '@/documents/import/cells/dateColumn';
import { readMeasures } from '@/documents/import/cells/measureColumn';
import { addError, hasError, type Reading } from '@/documents/import/importRow';
import { UPDATE } from '@/documents/import/questions';
import { skipShiftedRows } from '@/documents/import/rowShapes';
import { daysBetween } from '@/models/dates';
import { FIBER_MEASURES } from '@/models/enums';
import { addTo } from '@/models/groups';
import { COLUMN_OF_MEASURE } from '@/models/importColumns';
import { memoize } from '@/models/memoize';
import { recordOf } from '@/models/recordOf';
import {
  checkFiberRecord,
  completeFiberRecord,
  FIBER_RANGES,
  recordOfShearing,
  replacedMeasures,
  SHEARING_SEASON_DAYS,
  warnOfFleece,
} from '@/models/recordRules';
import type { CalendarDay, FiberMeasures, FiberRecord } from '@/models/types';

function readShearDates(reading: Reading): (CalendarDay | null)[] {
  const { header, rows, questions } = reading;
  const dates =
    header.positions.shear_date === undefined ? rows.map(() => null) : readDays(reading, 'shear_date');
  const lacking = rows.filter((row, index) => dates[index] === null && !hasError(row)).length;
  const day =
    lacking > 0
      ? questions.ask<string>({ id: 'shearDate', kind: 'shearDate', rows: lacking, choices: [] })
      : null;
  return dates.map((date) => date ?? day);
}

const holdsAll = (record: FiberMeasures, given: FiberMeasures) =>
  FIBER_MEASURES.every((measure) => given[measure] === null || given[measure] === record[measure]);

/** Settles each row of lab results: a new record, more measures for the record of that date, or nothing new. */
export async function planFiber(reading: Reading): Promise<void> {
  const { rows, header, questions, offers, context } = reading;
  const dates = readShearDates(reading);
  const columns = recordOf(FIBER_MEASURES, (measure) => {
    const column = COLUMN_OF_MEASURE[measure];
    return header.positions[column] === undefined ? [] : readMeasures(reading, column, FIBER_RANGES[measure]);
  });
  skipShiftedRows(reading);

  const stored = await context.readFiber(rows.flatMap((row) => row.stored?.id ?? []));
  const recordsOf = memoize((animalId: string) => [...(stored.get(animalId) ?? [])]);
  const earlierRows = new Map<string, { rowNumber: number; given: FiberMeasures }[]>();

  rows.forEach((row, index) => {
    const { stored: animal, rowNumber } = row;
    if (!animal)
      return addError(reading, index, 'ear_tag', { code: row.earTag === '' ? 'required' : 'tagUnknown' });
    if (hasError(row)) return;
    const shearDate = dates[index] ?? '';
    if (shearDate === animal.birthDate)
      return addError(reading, index, 'shear_date', { code: 'shornAtBirth' });
    const measures = recordOf(FIBER_MEASURES, (measure) => columns[measure][index] ?? null);
    const given: FiberRecord = {
      id: `row ${rowNumber}`,
      animalId: animal.id,
      shearDate,
      ...measures,
      isDemo: false,
    };
    const records = recordsOf(animal.id);
    const shearing = `${animal.id} ${shearDate}`;
    const issues = checkFiberRecord(given, animal, context.today);

    if (
      !issues.fleeceWeightKg &&
      records.some((record) => record.shearDate === shearDate && holdsAll(record, given))
    ) {
      row.outcome = 'unchanged';
      return addTo(earlierRows, shearing, { rowNumber, given });
    }
    if (issues.shearDate) addError(reading, index, 'shear_date', issues.shearDate);
    for (const measure of FIBER_MEASURES)
      if (issues[measure]) addError(reading, index, COLUMN_OF_MEASURE[measure], issues[measure]);
    if (hasError(row)) return;

    for (const earlier of earlierRows.get(shearing) ?? []) {
      const [measure] = replacedMeasures(earlier.given, given);
      if (measure)
        return addError(reading, index, COLUMN_OF_MEASURE[measure], {
          code: 'measureRepeated',
          otherRow: earlier.rowNumber,
        });
    }
    addTo(earlierRows, shearing, { rowNumber, given });

    const before = recordOfShearing(records, shearDate);
    const [replaced] = before ? replacedMeasures(before, given) : [];
    if (replaced) offers.updates++;
    if (replaced && !questions.isChosen(UPDATE))
      return addError(reading, index, COLUMN_OF_MEASURE[replaced], { code: 'measureInHerd' });

    const near =
      !before &&
      records.find((record) => Math.abs(daysBetween(record.shearDate, shearDate)) <= SHEARING_SEASON_DAYS);
    // Files hold years of old fleeces, so an animal that left on an unknown date is no cause for doubt.
    const doubts = warnOfFleece(given, before, animal).filter((issue) => !('date' in issue) || issue.date);
    for (const issue of [
      ...doubts,
      ...(near ? [{ code: 'otherShearDate', date: near.shearDate } as const] : []),
    ]) {
      const cell =
        issue.code === 'weightOfNothing'
          ? { column: COLUMN_OF_MEASURE.fleeceWeightKg, value: '0' }
          : { column: 'shear_date' as const, value: shearDate };
      row.problems.push({ level: 'warning', ...cell, issue });
    }
    const after = before ? completeFiberRecord(before, given) : given;
    records[before ? records.indexOf(before) : records.length] = after;
    row.fiber = { before, after };
    row.outcome = before ? 'updated' : 'added';
  });
}
