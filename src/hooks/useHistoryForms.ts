import { useState } from 'react';

import { currentDay } from '@/models/dates';
import { FIBER_MEASURES, type FiberMeasure } from '@/models/enums';
import { FIBER_RANGES, type ConditionIssues, type FiberIssues } from '@/models/historyRules';
import { parseDecimal } from '@/models/numbers';
import type { Animal, CalendarDay, History } from '@/models/types';
import { deleteHistoryRecord, saveConditionEntry, saveFiberRecord } from '@/storage/historyActions';

import { useBook } from './useBook';
import { useDraft, type Form } from './useDraft';
import { useLocale } from './useLocale';

export interface RecordTarget {
  animalId: string;
  /** Absent for a new record. */
  recordId?: string;
}

export interface RecordExtras {
  animal: Animal | undefined;
  /** Absent for a new record. */
  remove?: () => void;
}

type ConditionDraft = { date: CalendarDay | null; score: number | null };
type FiberDraft = Record<FiberMeasure, string> & { shearDate: CalendarDay | null };

/** A record is opened from its animal's screen, so the history has been read by now. */
function useRecord<Name extends keyof History>(name: Name, { animalId, recordId }: RecordTarget) {
  const book = useBook();
  const [id] = useState(() => recordId ?? book.createId());
  const [record] = useState(() => {
    const records: readonly History[Name][number][] = book.state.histories.get(animalId)?.[name] ?? [];
    return records.find((candidate) => candidate.id === recordId);
  });
  function withExtras<Draft, Field extends string>(
    form: Form<Draft, Field>,
  ): Form<Draft, Field> & RecordExtras {
    const remove = record && (() => form.finishWith(() => deleteHistoryRecord(book, name, record)));
    return { ...form, animal: book.state.herd.get(animalId), remove };
  }
  return { book, record, identity: { id, animalId }, withExtras };
}

function eachMeasure<Value>(valueOf: (measure: FiberMeasure) => Value): Record<FiberMeasure, Value> {
  return Object.fromEntries(FIBER_MEASURES.map((measure) => [measure, valueOf(measure)])) as Record<
    FiberMeasure,
    Value
  >;
}

export function useConditionForm(
  target: RecordTarget,
  onDone: () => void,
): Form<ConditionDraft, keyof ConditionIssues> & RecordExtras {
  const { book, record, identity, withExtras } = useRecord('conditionEntries', target);
  return withExtras(
    useDraft<ConditionDraft, keyof ConditionIssues>(
      () => ({ date: record?.date ?? currentDay(), score: record?.score ?? null }),
      ({ date, score }) => saveConditionEntry(book, { ...identity, date: date ?? '', score }),
      onDone,
    ),
  );
}

export function useFiberForm(
  target: RecordTarget,
  onDone: () => void,
): Form<FiberDraft, keyof FiberIssues> & RecordExtras {
  const { book, record, identity, withExtras } = useRecord('fiberRecords', target);
  const { format } = useLocale();
  const asText = (value: number | null = null) => (value === null ? '' : format.number(value));
  return withExtras(
    useDraft<FiberDraft, keyof FiberIssues>(
      () => ({
        shearDate: record?.shearDate ?? currentDay(),
        ...eachMeasure((measure) => asText(record?.[measure])),
      }),
      (draft) =>
        saveFiberRecord(book, {
          ...identity,
          shearDate: draft.shearDate ?? '',
          ...eachMeasure((measure) => parseDecimal(draft[measure], FIBER_RANGES[measure].decimals)),
        }),
      onDone,
    ),
  );
}
