import { useState } from 'react';

import { SEASON_GAP_DAYS } from '@/models/breeding/calendar';
import { matingAsShown } from '@/models/breeding/damHistory';
import type { MatingInput } from '@/models/breeding/matingRules';
import { planOfDam, suitableSire } from '@/models/breeding/plannedSire';
import { spansOf } from '@/models/breeding/spans';
import { currentDay, dayNumber } from '@/models/dates';
import { GONE, type Failure } from '@/models/failure';
import type { Animal, Mating } from '@/models/types';
import { saveMating } from '@/storage/actions/matings';
import { deleteRecord } from '@/storage/actions/records';

import { useHerd } from '../useBook';
import { useDamHistory } from './useDamHistory';
import { useLastUsed } from './useLastUsed';
import { useDraft, type Form } from '../form/useDraft';
import { useRecordId } from '../form/useRecordId';
import { useRecords } from '../useRecords';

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
  hasLastUsedSire: boolean;
}

/** What the form starts from. Once read it stays, so that the form outlives its own Save or Delete. */
export function useMatingStart({ damId, matingId, sireId }: MatingTarget): MatingStart | Failure | 'loading' {
  const herd = useHerd();
  const dam = herd.get(damId);
  const { history, failure } = useDamHistory(dam);
  const plans = useRecords('plannedSires', damId);
  const [used] = useLastUsed();
  const [start, setStart] = useState<MatingStart>();
  if (start) return start;
  if (dam?.sex !== 'F') return GONE;
  if (!history || !(plans.records ?? plans.failure)) return failure ?? 'loading';
  const stored = matingAsShown(history, matingId ?? '');
  if (matingId !== undefined && !stored) return GONE;
  const { today } = history;
  // Without a plan, a repeat within the season is most likely with the same sire.
  const recent = spansOf(history.matings)
    .filter(({ last }) => dayNumber(today) - last < SEASON_GAP_DAYS)
    .pop();
  const likelyId = planOfDam(damId, plans.records, today)?.sireId ?? recent?.mating.sireId ?? null;
  const likely = suitableSire(dam, likelyId ?? used.mating?.sireId ?? null, herd, today);
  const hasLastUsedSire = !stored && !sireId && !likelyId && likely !== undefined;
  setStart({ dam, stored, sireId: stored ? stored.sireId : (sireId ?? likely?.id ?? null), hasLastUsedSire });
  return 'loading';
}

interface MatingDraft extends Omit<MatingInput, 'id' | 'damId'> {
  /** Said by the breeder, as against a sire not yet chosen. */
  isSireUnknown: boolean;
  isRange: boolean;
}

export type MatingForm = Form<MatingDraft, keyof MatingDraft> & {
  remove?: () => void;
  hasLastUsedDate: boolean;
};

const REQUIRED = { code: 'required' } as const;

export function useMatingForm({ dam, stored, sireId }: MatingStart, onDone: () => void): MatingForm {
  const id = useRecordId(stored);
  const [used, remember] = useLastUsed();
  const form = useDraft<MatingDraft, keyof MatingDraft>(
    () => {
      const { date, lastDate } = stored ?? used.mating ?? { date: currentDay(), lastDate: null };
      return {
        sireId,
        isSireUnknown: stored?.sireId === null,
        date,
        lastDate,
        isRange: lastDate !== null,
        result: stored?.result ?? 'unchecked',
        resultDate: stored?.resultDate ?? null,
      };
    },
    ({ isSireUnknown, isRange, ...draft }) =>
      async (context) => {
        if (draft.sireId === null && !isSireUnknown) return { kind: 'invalid', issues: { sireId: REQUIRED } };
        if (isRange && draft.lastDate === null) return { kind: 'invalid', issues: { lastDate: REQUIRED } };
        return saveMating({ ...draft, lastDate: isRange ? draft.lastDate : null, id, damId: dam.id })(
          context,
        );
      },
    ({ date, lastDate, isRange, ...saved }) => {
      if (!stored) remember({ mating: { sireId: saved.sireId, date, lastDate: isRange ? lastDate : null } });
      onDone();
    },
  );
  return {
    ...form,
    hasLastUsedDate: !stored && form.draft.date === used.mating?.date && form.draft.date !== currentDay(),
    remove: stored && (() => form.finishWith(deleteRecord('matings', id))),
  };
}
