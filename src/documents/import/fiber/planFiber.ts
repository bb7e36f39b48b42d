import { readDays } from '@/documents/import/cells/dateColumn';
import { readMeasures } from '@/documents/import/cells/measureColumn';
import {
  addError,
  hasError,
  type ImportContext,
  type ImportRow,
  type Reading,
} from '@/documents/import/importRow';
import { skipShiftedRows } from '@/documents/import/rowShapes';
import { FIBER_MEASURES, type FiberMeasure } from '@/models/enums';
import { addTo } from '@/models/groups';
import { COLUMN_OF_MEASURE } from '@/models/importColumns';
import { memoize } from '@/models/memoize';
import { finishAt } from '@/models/pace';
import { recordOf } from '@/models/recordOf';
import {
  checkFiberRecord,
  completeFiberRecord,
  FIBER_RANGES,
  nearestOfSeason,
  recordOfShearing,
  replacedMeasures,
  warnOfFleece,
} from '@/models/recordRules';
import { forEachInSteps } from '@/models/steps';
import type { Animal, CalendarDay, FiberMeasures, FiberRecord } from '@/models/types';

import { readWords } from '../cells/wordColumn';
import { shortId } from '../exportedCells';
import { NEW_RECORDS, UPDATE } from '../questions';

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

/** A figure that is as it was exported may be out of date, so it fills a gap but replaces nothing. */
function withoutOldFigures(
  given: FiberRecord,
  { exported }: ImportRow,
  before: FiberRecord | undefined,
): FiberRecord {
  if (!exported || !before) return given;
  const isOld = (measure: FiberMeasure) =>
    before[measure] !== null &&
    exported.values[2 + FIBER_MEASURES.indexOf(measure)] === String(given[measure]);
  return { ...given, ...recordOf(FIBER_MEASURES, (measure) => (isOld(measure) ? null : given[measure])) };
}

/** The exported fleece itself, or its animal, whose tag another now wears. */
function wasDeleted({ exported, stored }: ImportRow, { deleted }: ImportContext): boolean {
  if (!exported) return false;
  const isOtherAnimal =
    exported.animalId !== stored!.id && (stored!.isDemo || deleted.includes(shortId(exported.animalId)));
  return isOtherAnimal || deleted.includes(exported.values[0]);
}

/** Reports what makes the row no record at all. */
function isValid(reading: Reading, index: number, given: FiberRecord, animal: Animal): boolean {
  const issues = checkFiberRecord(given, animal, reading.context.today);
  if (issues.shearDate) addError(reading, index, 'shear_date', issues.shearDate);
  else if (given.shearDate === animal.birthDate && !reading.rows[index].exported)
    addError(reading, index, 'shear_date', { code: 'shornAtBirth' });
  for (const measure of FIBER_MEASURES)
    if (issues[measure]) addError(reading, index, COLUMN_OF_MEASURE[measure], issues[measure]);
  return !hasError(reading.rows[index]);
}

function warnOf(row: ImportRow, before: FiberRecord | undefined, after: FiberRecord): void {
  // Files hold years of old fleeces, so an animal that left on an unknown date is no cause for doubt.
  for (const issue of warnOfFleece(after, before, row.stored!).filter(
    (each) => !('date' in each) || each.date,
  )) {
    const isWeight = issue.code === 'weightOfNothing';
    row.problems.push({
      level: 'warning',
      column: isWeight ? 'fleece_weight' : 'shear_date',
      value: isWeight ? '0' : after.shearDate,
      issue,
    });
  }
}

/** Settles each row of lab results: a new record, more measures for a fleece of that season, or nothing new. */
export async function planFiber(reading: Reading): Promise<void> {
  const { rows, header, questions, offers, context } = reading;
  const dates = readShearDates(reading);
  const columns = recordOf(FIBER_MEASURES, (measure) => {
    const column = COLUMN_OF_MEASURE[measure];
    return header.positions[column] === undefined ? [] : readMeasures(reading, column, FIBER_RANGES[measure]);
  });
  const demo = header.positions.demo === undefined ? [] : readWords(reading, 'demo');
  skipShiftedRows(reading);

  const stored = await context.readFiber(rows.flatMap((row) => row.stored?.id ?? []));
  const recordsOf = memoize((animalId: string) => [...(stored.get(animalId) ?? [])]);
  const earlierRows = new Map<string, { rowNumber: number; given: FiberMeasures }[]>();

  const settleRows = forEachInSteps(rows, (row, index) => {
    const { stored: animal, rowNumber } = row;
    if (!animal)
      return addError(reading, index, 'ear_tag', { code: row.earTag === '' ? 'required' : 'tagUnknown' });
    if (hasError(row)) return;
    const shearDate = dates[index] ?? '';
    const measures = recordOf(FIBER_MEASURES, (measure) => columns[measure][index] ?? null);
    const read: FiberRecord = {
      id: `row ${rowNumber}`,
      animalId: animal.id,
      shearDate,
      ...measures,
      isDemo: demo[index] === 'yes',
    };
    const inHerd = stored.get(animal.id) ?? [];
    const records = recordsOf(animal.id);
    const isAgain =
      FIBER_MEASURES.some((measure) => read[measure] !== null) &&
      records.find((record) => record.shearDate === shearDate && holdsAll(record, read));
    // Invented records come only as a whole, since each demo herd is dated from its own day.
    const isInvented = read.isDemo && (!animal.isDemo || inHerd.some(({ isDemo }) => isDemo));
    if (isAgain) addTo(earlierRows, isAgain.id, { rowNumber, given: read });
    if (isAgain || isInvented) return void (row.outcome = 'unchanged');
    if (!isValid(reading, index, read, animal)) return;

    const [exportedId, exportedDate] = row.exported?.values ?? [];
    const itself = exportedId && records.find(({ id }) => shortId(id) === exportedId);
    if (itself && shearDate !== exportedDate && shearDate !== itself.shearDate)
      return addError(reading, index, 'shear_date', { code: 'dateInHerd', date: itself.shearDate });
    if (!itself && !read.isDemo && wasDeleted(row, context)) row.hold = 'deleted';

    const sameDay = itself || recordOfShearing(records, shearDate);
    const near = sameDay || read.isDemo ? undefined : nearestOfSeason(inHerd, shearDate);
    const completed =
      sameDay ??
      (near && !questions.isChosen(NEW_RECORDS) ? records.find(({ id }) => id === near.id) : undefined);
    const before = read.isDemo ? undefined : completed;
    const given = withoutOldFigures(read, row, before);
    const id = before?.id ?? given.id;
    if (near && !(before && holdsAll(before, given))) offers.nearFleeces++;

    for (const earlier of earlierRows.get(id) ?? []) {
      const [measure] = replacedMeasures(earlier.given, given);
      if (measure)
        return addError(reading, index, COLUMN_OF_MEASURE[measure], {
          code: 'measureRepeated',
          otherRow: earlier.rowNumber,
        });
    }
    const isTicked = questions.isTicked(rowNumber, row.hold !== undefined);
    if (isTicked) addTo(earlierRows, id, { rowNumber, given });
    if (before && holdsAll(before, given)) return void (row.outcome = 'unchanged');

    const [replaced] = before ? replacedMeasures(before, given) : [];
    if (replaced) offers.updates++;
    if (replaced && !questions.isChosen(UPDATE))
      return addError(reading, index, COLUMN_OF_MEASURE[replaced], {
        code: 'measureInHerd',
        date: before!.shearDate,
      });

    const after = before ? completeFiberRecord(before, given) : given;
    row.fiber = { before, after };
    row.outcome = isTicked ? (before ? 'updated' : 'added') : 'unticked';
    if (!isTicked) return;
    warnOf(row, before, after);
    records[before ? records.indexOf(before) : records.length] = after;
  });
  await finishAt(context.pace, settleRows);
}
