import {
  checkConditionEntry,
  checkFiberRecord,
  type ConditionInput,
  type ConditionIssues,
  type FiberInput,
  type FiberIssues,
} from '@/models/historyRules';
import { hasIssues, type FieldIssues } from '@/models/issues';
import type { Animal, CalendarDay, History } from '@/models/types';

import type { Change } from './change';
import type { Done, Failed, HerdBook, SaveResult } from './herdBook';

function saveForAnimal<Issues extends FieldIssues<string>>(
  book: HerdBook,
  animalId: string,
  check: (animal: Animal, today: CalendarDay) => Issues,
  change: (animal: Animal) => Change,
): Promise<SaveResult<Issues>> {
  return book.act<SaveResult<Issues>>(async ({ herd, today, commit }) => {
    const animal = herd.get(animalId);
    if (!animal) return { kind: 'failed' };
    const issues = check(animal, today);
    if (hasIssues(issues)) return { kind: 'invalid', issues };
    await commit(change(animal));
    return { kind: 'done' };
  });
}

export function saveConditionEntry(
  book: HerdBook,
  entry: ConditionInput,
): Promise<SaveResult<ConditionIssues>> {
  return saveForAnimal(
    book,
    entry.animalId,
    (animal, today) => checkConditionEntry(entry, animal, today),
    () => ({ conditionEntries: { save: [{ ...entry, score: entry.score! }] } }),
  );
}

export function saveFiberRecord(book: HerdBook, record: FiberInput): Promise<SaveResult<FiberIssues>> {
  return saveForAnimal(
    book,
    record.animalId,
    (animal, today) => checkFiberRecord(record, animal, today),
    ({ isDemo }) => ({ fiberRecords: { save: [{ ...record, isDemo }] } }),
  );
}

export function deleteHistoryRecord<Name extends keyof History>(
  book: HerdBook,
  name: Name,
  record: History[Name][number],
): Promise<Done | Failed> {
  return book.act<Done>(async ({ commit }) => {
    await commit({ [name]: { remove: [record] } });
    return { kind: 'done' };
  });
}

export function readHistory(
  book: HerdBook,
  animalId: string,
): Promise<{ kind: 'read'; history: History } | Failed> {
  return book.act(async ({ historyOf }) => ({ kind: 'read' as const, history: await historyOf(animalId) }));
}
