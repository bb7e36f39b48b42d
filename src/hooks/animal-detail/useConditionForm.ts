import { currentDay } from '@/models/dates';
import type { CalendarDay, ConditionEntry } from '@/models/types';
import { deleteRecord, saveConditionEntry } from '@/storage/actions/records';

import type { EditedRecord } from './useEditedRecord';
import { useDraft, type Form } from '../form/useDraft';
import { useRecordId } from '../form/useRecordId';

interface ConditionDraft {
  date: CalendarDay | null;
  score: number | null;
}

export interface ConditionForm extends Form<ConditionDraft, keyof ConditionDraft> {
  /** The entry of the chosen date, which a new one replaces. */
  sameDay: ConditionEntry | undefined;
  remove?: () => void;
}

export function useConditionForm(
  { animal, records, record }: EditedRecord<ConditionEntry>,
  onDone: () => void,
): ConditionForm {
  const id = useRecordId(record);
  const form = useDraft<ConditionDraft, keyof ConditionDraft>(
    () => ({ date: record?.date ?? currentDay(), score: record?.score ?? null }),
    ({ date, score }) => saveConditionEntry({ id, animalId: animal.id, date: date ?? '', score }),
    onDone,
  );
  return {
    ...form,
    sameDay: record ? undefined : records.filter(({ date }) => date === form.draft.date).pop(),
    remove: record && (() => form.finishWith(deleteRecord('conditionEntries', id))),
  };
}
