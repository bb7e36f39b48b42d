import { lineOrNull, tidy } from '@/models/text';
import type { CalendarDay, Treatment } from '@/models/types';
import { deleteRecord, saveTreatment } from '@/storage/actions/records';

import { useDraft, type Form } from '../form/useDraft';

interface TreatmentDraft {
  date: CalendarDay | null;
  product: string;
  note: string;
}

/** Corrects one animal's treatment. A new one is a group action, also for one animal. */
export function useTreatmentForm(
  { id, animalId, ...stored }: Treatment,
  onDone: () => void,
): Form<TreatmentDraft, keyof TreatmentDraft> & { remove(): void } {
  const form = useDraft<TreatmentDraft, keyof TreatmentDraft>(
    () => ({ date: stored.date, product: stored.product, note: stored.note ?? '' }),
    ({ date, product, note }) =>
      saveTreatment({
        id,
        animalId,
        date: date ?? '',
        product: lineOrNull(product) ?? '',
        note: tidy(note) || null,
      }),
    onDone,
  );
  return { ...form, remove: () => form.finishWith(deleteRecord('treatments', id)) };
}
