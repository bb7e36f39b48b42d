import { useState } from 'react';

import type { MatingInput } from '@/models/breeding/matingRules';
import { oldestFirst } from '@/models/breeding/matings';
import { planOfDam } from '@/models/breeding/plannedSire';
import { currentDay, daysBetween } from '@/models/dates';
import { GONE, type Failure } from '@/models/failure';
import type { Animal, Mating } from '@/models/types';
import { usableSire } from '@/selectors/savedPlan';
import { deleteMating, saveMating } from '@/storage/actions/breeding';

import { useHerd } from './useBook';
import { useDamMatings } from './useDamMatings';
import { useDraft, type Form } from './useDraft';
import { useRecordId } from './useRecordId';
import { useRecords } from './useRecords';

const REPEAT_WITHIN_DAYS = 120;

export interface MatingTarget {
  damId: string;
  /** Absent for a new mating. */
  matingId?: string;
  /** Chosen in the mating check. */
  sireId?: string;
}

export interface MatingStart {
  dam: Animal;
  stored: Mating | undefined;
  sireId: string | null;
}

/** What the form starts from. Once read it stays, so that the form outlives its own Save or Delete. */
export function useMatingStart({ damId, matingId, sireId }: MatingTarget): MatingStart | Failure | 'loading' {
  const herd = useHerd();
  const dam = herd.get(damId);
  const matings = useDamMatings(dam);
  const plans = useRecords('plannedSires', damId);
  const [start, setStart] = useState<MatingStart>();
  if (start) return start;
  if (!matings.records || !(plans.records ?? plans.failure)) return matings.failure ?? 'loading';
  const stored = matings.records.find(({ id }) => id === matingId);
  if (dam?.sex !== 'F' || (matingId !== undefined && !stored)) return GONE;
  const today = currentDay();
  // Without a plan, a repeat within the season is most likely with the same sire.
  const recent = oldestFirst(matings.records)
    .filter(({ date }) => date && daysBetween(date, today) <= REPEAT_WITHIN_DAYS)
    .pop();
  const likelyId = planOfDam(damId, plans.records)?.sireId ?? recent?.sireId;
  const planned = likelyId ? usableSire(herd, likelyId, today) : undefined;
  setStart({ dam, stored, sireId: stored ? stored.sireId : (sireId ?? planned?.id ?? null) });
  return 'loading';
}

type MatingDraft = Omit<MatingInput, 'id' | 'damId'>;

export type MatingForm = Form<MatingDraft, keyof MatingDraft> & { remove?: () => void };

export function useMatingForm({ dam, stored, sireId }: MatingStart, onDone: () => void): MatingForm {
  const id = useRecordId(stored);
  const form = useDraft<MatingDraft, keyof MatingDraft>(
    () => ({
      sireId,
      date: stored ? stored.date : currentDay(),
      result: stored?.result ?? 'unchecked',
      resultDate: stored?.resultDate ?? null,
    }),
    (draft) => saveMating({ ...draft, id, damId: dam.id }),
    onDone,
  );
  return { ...form, remove: stored && (() => form.finishWith(deleteMating(stored))) };
}
