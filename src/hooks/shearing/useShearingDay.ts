import { useEffect, useMemo, useState } from 'react';

import { checkPastDay, currentDay, daysAfter } from '@/models/dates';
import type { Doubt } from '@/models/doubts';
import type { Failure } from '@/models/failure';
import { inFlock } from '@/models/flocks';
import type { HerdEntry } from '@/models/herd';
import type { Issue } from '@/models/issues';
import { fleeceOfSeason, SHEARING_SEASON_DAYS } from '@/models/recordRules';
import type { CalendarDay, FiberRecord } from '@/models/types';
import { oldEnoughToShear, shearingDay, stillToShear, type ShearingDay } from '@/selectors/shearing';

import { useBook, useBookState, useHerd, useSettings } from '../useBook';

export interface Shearing extends ShearingDay {
  day: CalendarDay | null;
  dayIssue: Issue | undefined;
  setDay(day: CalendarDay | null): void;
  /** Set once midnight has passed since the day was chosen. */
  newDayDoubt(today: CalendarDay): Doubt | undefined;
  /** False while the day's records are being read. */
  isReady: boolean;
  failure: Failure | null;
  /** It narrows only those still to shear. */
  flock: string | null;
  setFlock(flock: string | null): void;
  toShear: readonly HerdEntry[];
  fleeceOf(animalId: string): FiberRecord | undefined;
}

const NONE: readonly FiberRecord[] = [];
const choiceOf = (day: CalendarDay | null) => ({ day, chosenOn: currentDay() });

export function useShearingDay(firstFlock: string | null): Shearing {
  const [flock, setFlock] = useState(firstFlock);
  const book = useBook();
  const herd = useHerd();
  const { fleeceUnit } = useSettings();
  const season = useBookState((state) => state.shearings);
  const [{ day, chosenOn }, setChoice] = useState(() => choiceOf(currentDay()));
  const [failure, setFailure] = useState<Failure | null>(null);
  const dayIssue: Issue | undefined = day === null ? { code: 'required' } : checkPastDay(day, currentDay());
  const validDay = dayIssue ? null : day;
  const [first, last] = [-1, 1].map((side) => validDay && daysAfter(validDay, side * SHEARING_SEASON_DAYS));

  useEffect(() => {
    if (first && last)
      void book
        .loadShearings(first, last)
        .then((outcome) => setFailure(outcome.kind === 'failed' ? outcome : null));
  }, [book, first, last]);

  const isReady = season?.first === first;
  const records = isReady ? season.records : NONE;
  const candidates = useMemo(() => (validDay ? oldEnoughToShear(herd, validDay) : []), [herd, validDay]);

  return {
    ...useMemo(() => shearingDay(records, day ?? '', fleeceUnit), [records, day, fleeceUnit]),
    toShear: useMemo(() => stillToShear(inFlock(candidates, flock), records), [candidates, flock, records]),
    flock,
    setFlock,
    day,
    dayIssue,
    setDay: (chosen) => setChoice(choiceOf(chosen)),
    newDayDoubt: (today) =>
      validDay && today !== chosenOn && today !== validDay
        ? { key: 'newDay', asks: 'yesOrNo', issue: { code: 'newDay', today, chosen: validDay } }
        : undefined,
    isReady,
    failure,
    fleeceOf: (id) =>
      fleeceOfSeason(
        records.filter(({ animalId }) => animalId === id),
        day ?? '',
      ),
  };
}
