import { currentDay } from '@/models/dates';
import { FIBER_MEASURES, type FiberMeasure } from '@/models/enums';
import { parseDecimal } from '@/models/numbers';
import { recordOf } from '@/models/recordOf';
import { FIBER_RANGES, recordOfShearing } from '@/models/recordRules';
import type { CalendarDay, FiberRecord } from '@/models/types';
import { deleteRecord, saveFiberRecord } from '@/storage/actions/records';

import { useDraft, type Form } from './useDraft';
import type { EditedRecord } from './useEditedRecord';
import { useLocale } from './useLocale';
import { useRecordId } from './useRecordId';

type FiberDraft = Record<FiberMeasure, string> & { shearDate: CalendarDay | null };

export interface FiberForm extends Form<FiberDraft, keyof FiberDraft> {
  /** The record of the chosen date, which a new one completes. */
  sameDay: FiberRecord | undefined;
  remove?: () => void;
}

export function useFiberForm(
  { animal, records, record }: EditedRecord<FiberRecord>,
  onDone: () => void,
): FiberForm {
  const { format } = useLocale();
  const id = useRecordId(record);
  const form = useDraft<FiberDraft, keyof FiberDraft>(
    () => ({
      shearDate: record?.shearDate ?? currentDay(),
      ...recordOf(FIBER_MEASURES, (measure) => format.number(record?.[measure] ?? null)),
    }),
    (draft) =>
      saveFiberRecord({
        id,
        animalId: animal.id,
        shearDate: draft.shearDate ?? '',
        ...recordOf(FIBER_MEASURES, (measure) =>
          parseDecimal(draft[measure], FIBER_RANGES[measure].decimals),
        ),
      }),
    onDone,
  );
  return {
    ...form,
    sameDay: record ? undefined : recordOfShearing(records, form.draft.shearDate ?? ''),
    remove: record && (() => form.finishWith(deleteRecord('fiberRecords', id))),
  };
}
