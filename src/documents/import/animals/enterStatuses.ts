import { addError, addWarning, type ImportRow, type Reading } from '@/documents/import/importRow';
import { checkStatusAge, endsReproduction, takesBredDate } from '@/models/animalRules';
import { damHistory, historyAfter } from '@/models/breeding/damHistory';
import { enterStatus } from '@/models/breeding/statusEntry';
import type { ReproStatus } from '@/models/enums';
import { groupBy } from '@/models/groups';
import type { CalendarDay } from '@/models/types';

import type { FieldValues } from './readFields';

/** Stands for an id until the note is saved. */
export const NEW_NOTE = 'new note';

function statedIn(
  fields: FieldValues,
  index: number,
): { reproStatus: ReproStatus | null; bredDate: CalendarDay | null } {
  const status = (fields.reproStatus?.[index] ?? null) as ReproStatus | null;
  return {
    reproStatus: status === 'NotApplicable' ? null : status,
    bredDate: (fields.bredDate?.[index] ?? null) as CalendarDay | null,
  };
}

function statingRows({ rows }: Reading, { reproStatus, bredDate }: FieldValues): number[] {
  const indexes: number[] = [];
  for (let index = 0; (reproStatus ?? bredDate) && index < rows.length; index++)
    if (
      ((reproStatus?.[index] ?? 'NotApplicable') !== 'NotApplicable' || bredDate?.[index]) &&
      rows[index].animal
    )
      indexes.push(index);
  return indexes;
}

export function skipTooYoung(reading: Reading, fields: FieldValues): void {
  for (const index of statingRows(reading, fields)) {
    const { reproStatus, bredDate } = statedIn(fields, index);
    const { animal } = reading.rows[index];
    if (!reproStatus || animal!.sex === 'M') continue;
    const issues = checkStatusAge(animal!, { reproStatus, bredDate }, reading.context.today);
    if (issues.reproStatus) addError(reading, index, 'repro_status', issues.reproStatus);
    if (issues.bredDate) addError(reading, index, 'bred_date', issues.bredDate);
  }
}

/** Enters the status and the bred date of these rows as the form would, and says where her records overrule them. */
export async function enterStatuses(
  reading: Reading,
  fields: FieldValues,
  isDue: (row: ImportRow) => boolean,
): Promise<void> {
  const { rows, context } = reading;
  const indexes = statingRows(reading, fields).filter((index) => isDue(rows[index]));
  if (indexes.length === 0) return;
  const matings = await context.readMatings(indexes.flatMap((index) => rows[index].stored?.id ?? []));
  const newOffspring = groupBy(
    rows.flatMap(({ animal, stored }) => (animal?.damId && animal.damId !== stored?.damId ? animal : [])),
    ({ damId }) => damId,
  );

  for (const index of indexes) {
    const row = rows[index];
    const dam = row.animal!;
    const offspring = [...context.herd.offspringOf(dam.id), ...(newOffspring.get(dam.id) ?? [])];
    const before = damHistory(dam, matings.get(dam.id) ?? [], offspring, context);
    const stated = statedIn(fields, index);
    const reproStatus = stated.reproStatus ?? before.reproStatus;
    if (stated.bredDate && (dam.sex === 'M' || !takesBredDate(reproStatus)))
      addWarning(reading, index, 'bred_date', { code: 'bredDateNotKept' });
    if (dam.sex === 'M') continue;

    const edits = enterStatus(before, { ...stated, reproStatus }, NEW_NOTE);
    const isEdited = edits.save.length + edits.remove.length > 0;
    const after = isEdited ? historyAfter(before, edits) : before;
    row.breeding = { before, edits, after };
    if (isEdited && dam === row.stored) row.animal = { ...dam };
    const isOverruled = after.reproStatus !== reproStatus && after.reproStatus !== 'NotApplicable';
    if (isOverruled && !endsReproduction(dam.status))
      addWarning(
        reading,
        index,
        reading.header.positions.repro_status === undefined ? 'status' : 'repro_status',
        { code: 'statusNotKept', shown: after.reproStatus },
      );
  }
}
