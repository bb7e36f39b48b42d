import { useState } from 'react';

import { GONE, type Failure } from '@/models/failure';
import type { Animal, HistoryName, Records } from '@/models/types';

import { useHerd } from '../useBook';
import { useRecords } from '../useRecords';

export interface RecordTarget {
  animalId: string;
  /** Absent for a new record. */
  recordId?: string;
}

export interface EditedRecord<Item> {
  animal: Animal;
  records: readonly Item[];
  record: Item | undefined;
}

/** What a record's form starts from. Once read it stays, so that the form outlives its own Save or Delete. */
export function useEditedRecord<Name extends HistoryName>(
  name: Name,
  { animalId, recordId }: RecordTarget,
): EditedRecord<Records[Name]> | Failure | 'loading' {
  const animal = useHerd().get(animalId);
  const { records, failure } = useRecords(name, animalId);
  const [edited, setEdited] = useState<EditedRecord<Records[Name]>>();
  if (edited) return edited;
  if (!records) return failure ?? 'loading';
  const record = records.find(({ id }) => id === recordId);
  if (!animal || (recordId !== undefined && !record)) return GONE;
  setEdited({ animal, records, record });
  return 'loading';
}
