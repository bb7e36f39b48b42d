import { useEffect, useMemo, useState } from 'react';

import { checkPastDay, currentDay, daysAfter } from '@/models/dates';
import { FIBER_MEASURES } from '@/models/enums';
import type { HerdEntry } from '@/models/herd';
import type { Issue } from '@/models/issues';
import type { CalendarDay, FiberRecord } from '@/models/types';
import { fromKg } from '@/models/units';
import {
  oldEnoughToShear,
  SEASON_DAYS,
  shearingDay,
  stillToShear,
  type ShearingDay,
} from '@/selectors/shearing';
import { takeBackFleece } from '@/storage/actions/shearing';

import { useBook, useHerd, useSettings } from './useBook';
import { errorOf } from './useBookAction';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

export interface Shearing extends ShearingDay {
  day: CalendarDay | null;
  dayIssue: Issue | undefined;
  setDay(day: CalendarDay | null): void;
  /** False while the day's records are being read. */
  isReady: boolean;
  error: string | null;
  toShear: readonly HerdEntry[];
  /** The animal's weighed fleece of this day or, failing that, of the days before. */
  fleeceOf(animalId: string): FiberRecord | undefined;
  /** Shows a record that has just been saved. */
  add(record: FiberRecord): void;
  undo(record: FiberRecord): void;
}

const NONE: readonly FiberRecord[] = [];

/** No other screen can be reached from the shearing's, so its records are read once and then kept here. */
export function useShearingDay(): Shearing {
  const book = useBook();
  const herd = useHerd();
  const locale = useLocale();
  const toast = useToast();
  const { fleeceUnit } = useSettings();
  const [day, setDay] = useState<CalendarDay | null>(currentDay);
  const [season, setSeason] = useState<{ day: CalendarDay; records: readonly FiberRecord[] }>();
  const [error, setError] = useState<string | null>(null);
  /** What each record was before it was last saved here; null if it was new. */
  const [earlier] = useState(() => new Map<string, FiberRecord | null>());
  const dayIssue: Issue | undefined = day === null ? { code: 'required' } : checkPastDay(day, currentDay());
  const validDay = dayIssue ? null : day;

  useEffect(() => {
    if (!validDay) return;
    void book.readShearings(daysAfter(validDay, -SEASON_DAYS), validDay).then((outcome) => {
      setError(outcome.kind === 'failed' ? locale.failure(outcome, 'read') : null);
      if (outcome.kind === 'read') setSeason({ day: validDay, records: outcome.records });
    });
  }, [book, validDay, locale]);

  const isReady = season?.day === validDay;
  const records = isReady ? season.records : NONE;
  const candidates = useMemo(() => (validDay ? oldEnoughToShear(herd, validDay) : []), [herd, validDay]);
  const replace = (id: string, record: FiberRecord | null) =>
    setSeason(
      (before) =>
        before && {
          ...before,
          records: [...before.records.filter((other) => other.id !== id), ...(record ? [record] : [])],
        },
    );

  async function putBack(record: FiberRecord, version: FiberRecord | null | undefined): Promise<boolean> {
    const outcome = await book.run(takeBackFleece(record, version));
    setError(errorOf(outcome, locale));
    if (outcome.kind === 'done') replace(record.id, outcome.left);
    return outcome.kind === 'done';
  }

  /** One tap loses a weight that can't be taken again, so it says what it did, and can itself be taken back. */
  async function undo(record: FiberRecord): Promise<void> {
    const before = earlier.get(record.id);
    if (!(await putBack(record, before))) return;
    earlier.delete(record.id);
    const { shearing } = locale.t;
    const weight = locale.format.weight(fromKg(record.fleeceWeightKg!, fleeceUnit), fleeceUnit);
    const hasMore =
      before === undefined && FIBER_MEASURES.filter((measure) => record[measure] !== null).length > 1;
    const removed = shearing.removed(weight, herd.get(record.animalId)?.earTag ?? locale.t.unknown);
    toast(hasMore ? `${removed} ${shearing.restStays}` : removed, {
      label: shearing.putBack,
      onPress: () => void putBack(record, record),
    });
  }

  return {
    ...useMemo(() => shearingDay(records, day ?? '', fleeceUnit), [records, day, fleeceUnit]),
    toShear: useMemo(() => stillToShear(candidates, records), [candidates, records]),
    day,
    fleeceOf(animalId) {
      const own = records.filter(
        (record) => record.animalId === animalId && record.fleeceWeightKg !== null && !record.isDemo,
      );
      return own.find(({ shearDate }) => shearDate === day) ?? own[0];
    },
    dayIssue,
    setDay,
    isReady,
    error,
    add(record) {
      earlier.set(record.id, records.find(({ id }) => id === record.id) ?? null);
      replace(record.id, record);
    },
    undo: (record) => void undo(record),
  };
}
