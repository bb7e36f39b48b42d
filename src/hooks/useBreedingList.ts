import { useMemo, useState } from 'react';

import { dueDateOf } from '@/models/breeding/matings';
import { currentDay, daysBetween } from '@/models/dates';
import type { Failure } from '@/models/failure';
import { recordOf } from '@/models/recordOf';
import type { CalendarDay } from '@/models/types';
import {
  breedingWork,
  carryingDamIds,
  WORK_PARTS,
  type WorkItem,
  type WorkPart,
} from '@/selectors/breedingWork';
import { reviewPlan, type SavedPlan } from '@/selectors/savedPlan';
import { search } from '@/selectors/search';
import { unplan } from '@/storage/actions/breeding';

import { useBook, useHerd } from './useBook';
import { useLocale } from './useLocale';
import { useAllRecords, useRecordsOf } from './useRecords';
import { useSteps } from './useSteps';
import { useToast } from './useToast';

/** Births come first once one is this near. */
const SOON_DAYS = 30;

export interface BreedingList {
  counts: Record<WorkPart, number>;
  /** Null during a search, which looks in every part. */
  part: WorkPart | null;
  setPart(part: WorkPart): void;
  query: string;
  setQuery(query: string): void;
  shown: readonly WorkItem[];
  /** Undefined until it has been checked against the herd. */
  savedPlan: SavedPlan | undefined;
  plannedDamIds(): string[];
  clearPlan(): void;
}

function mostPressing(work: Record<WorkPart, WorkItem[]>, today: CalendarDay): WorkPart {
  const firstDue = work.due[0] && dueDateOf(work.due[0].mating!);
  if (firstDue && daysBetween(today, firstDue) <= SOON_DAYS) return 'due';
  return WORK_PARTS.find((part) => work[part].length > 0) ?? 'toMate';
}

/** Each new `wanted` turns the list to that part. */
export function useBreedingList(wanted?: { part: WorkPart }): BreedingList | Failure | 'loading' {
  const book = useBook();
  const herd = useHerd();
  const toast = useToast();
  const locale = useLocale();
  const carrying = useMemo(() => carryingDamIds(herd), [herd]);
  const matings = useRecordsOf('matings', carrying);
  const plans = useAllRecords('plannedSires');
  const today = currentDay();
  const [part, setPart] = useState<WorkPart>();
  const [query, setQuery] = useState('');
  const [followed, setFollowed] = useState<typeof wanted>();
  if (wanted !== followed) {
    setFollowed(wanted);
    setPart(wanted?.part);
  }

  const work = useMemo(
    () => matings.records && plans.records && breedingWork(herd, matings.records, plans.records, today),
    [herd, matings.records, plans.records, today],
  );
  const review = useMemo(
    () => (work?.toMate.length ? () => reviewPlan(herd, work.toMate, today) : null),
    [herd, work, today],
  );
  const { result: savedPlan } = useSteps(review);

  if (!work) return matings.failure ?? plans.failure ?? 'loading';
  const current = part ?? mostPressing(work, today);
  // Chosen once, so that the list does not jump when a part runs empty.
  if (!part) setPart(current);
  const isSearching = query.trim() !== '';
  return {
    counts: recordOf(WORK_PARTS, (each) => work[each].length),
    part: isSearching ? null : current,
    setPart(next) {
      setQuery('');
      setPart(next);
    },
    query,
    setQuery,
    shown: isSearching ? WORK_PARTS.flatMap((each) => search(work[each], query)) : work[current],
    savedPlan,
    plannedDamIds: () => work.toMate.map(({ animal }) => animal.id),
    clearPlan() {
      const damIds = [...plans.records!.keys()];
      void book
        .run(unplan(damIds))
        .then((outcome) => outcome.kind === 'failed' && toast(locale.failure(outcome)));
    },
  };
}
