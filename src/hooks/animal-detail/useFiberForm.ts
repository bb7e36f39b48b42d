import { currentDay } from '@/models/dates';
import { FIBER_MEASURES, type FiberMeasure } from '@/models/enums';
import { recordOf } from '@/models/recordOf';
import { parseMeasure, recordOfShearing } from '@/models/recordRules';
import type { CalendarDay, FiberRecord } from '@/models/types';
import { shownMeasure } from '@/models/units';
import { deleteRecord, saveFiberRecord } from '@/storage/actions/records';

import { useDraft, type Form } from '../form/useDraft';
import { useSettings } from '../useBook';
import type { EditedRecord } from './useEditedRecord';
import { useRecordId } from '../form/useRecordId';
import { useLocale } from '../useLocale';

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
  const { fleeceUnit } = useSettings();
  const id = useRecordId(record);
  const asTyped = (measure: FiberMeasure) =>
    format.number(record ? shownMeasure(record, measure, fleeceUnit) : null);
  const form = useDraft<FiberDraft, keyof FiberDraft>(
    () => ({
      shearDate: record?.shearDate ?? currentDay(),
      ...recordOf(FIBER_MEASURES, asTyped),
    }),
    (draft) =>
      saveFiberRecord({
        id,
        animalId: animal.id,
        shearDate: draft.shearDate ?? '',
        // A weight that is left alone keeps its grams, which pounds show only roughly.
        ...recordOf(FIBER_MEASURES, (measure) =>
          record && draft[measure] === asTyped(measure)
            ? record[measure]
            : parseMeasure(draft[measure], measure, fleeceUnit),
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
