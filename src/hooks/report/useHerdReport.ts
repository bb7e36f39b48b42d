import { useCallback, useMemo, useState } from 'react';

import { reportPage } from '@/documents/report/reportPage';
import type { Failure } from '@/models/failure';
import type { Herd } from '@/models/herd';
import { finishAt, inSlices } from '@/models/pace';
import type { Period } from '@/models/period';
import type { Steps } from '@/models/steps';
import type { CalendarDay } from '@/models/types';
import { sharePdf } from '@/platform/print';
import type { FiberBook } from '@/selectors/breedingValues';
import { clipOf } from '@/selectors/report/clip';
import { countHerd, openingYear } from '@/selectors/report/count';
import { herdReport, type HerdReport } from '@/selectors/report/herdReport';
import { conceptionsIn } from '@/selectors/report/rates';
import { firstFleeceTrend, inheritedTrend } from '@/selectors/report/trends';

import { useBook, useHerd, useSettings } from '../useBook';
import { useIsInView } from '../useIsInView';
import { useLastKnown } from '../useLastKnown';
import { useLocale } from '../useLocale';
import { readFiberBook, useFiberBook } from './usePassedOn';
import { useAllRecords } from '../useRecords';
import { useSharing } from '../useSharing';
import { useIsDrawn, useSteps } from '../useSteps';
import { useToast } from '../useToast';
import { useToday } from '../useToday';

/** Each part is undefined until it has been worked out. */
export interface ShownReport extends Partial<HerdReport> {
  today: CalendarDay;
  period: Period;
  setPeriod(period: Period): void;
  failure: Failure | null;
  isBusy: boolean;
  exportPdf(): void;
}

/** A covered report keeps its parts, and so its place on the screen. Another period never shows the last one's. */
function usePart<Source, Part>(
  source: Source | undefined,
  period: Period,
  workOut: (source: Source, period: Period) => Steps<Part>,
  options?: { isUrgent: boolean },
): Part | undefined {
  const work = useMemo(() => (source ? () => workOut(source, period) : null), [source, period, workOut]);
  const { result: part } = useSteps(work, options);
  const last = useLastKnown(useMemo(() => part && { part, period }, [part, period]));
  return last?.period === period ? last.part : undefined;
}

const EVERY_YEAR = '';

export function useHerdReport(): ShownReport {
  const book = useBook();
  const herd = useHerd();
  const today = useToday();
  const settings = useSettings();
  const { fleeceUnit } = settings;
  const locale = useLocale();
  const toast = useToast();
  const { isBusy, share } = useSharing();
  const isInView = useIsInView(true);
  const [period, setPeriod] = useState(() => openingYear(herd, today));
  const { records: matings, failure } = useAllRecords('matings', useIsDrawn(isInView));
  const breeding = useMemo(() => matings && { herd, matings, today }, [herd, matings, today]);
  const fleeces = useFiberBook();

  async function sendPdf(): Promise<void> {
    const read = await book.loadAll('matings');
    const whole = read.kind === 'failed' ? read : await readFiberBook(book);
    if ('cause' in whole) return toast(locale.failure(whole, 'read'));
    const all = { ...whole, matings: book.state.histories.matings.byAnimal };
    const report = await finishAt(inSlices(), herdReport(all, period, fleeceUnit));
    await sharePdf(reportPage(report, { herd: all.herd, period }, { settings, locale, today }));
  }

  const counting = useCallback((whole: Herd, span: Period) => countHerd(whole, span, today), [today]);
  const weighing = useCallback(
    (whole: FiberBook, span: Period) => clipOf(whole, span, fleeceUnit),
    [fleeceUnit],
  );
  return {
    today,
    period,
    setPeriod,
    count: usePart(isInView ? herd : undefined, period, counting, { isUrgent: true }),
    conceptions: usePart(breeding, period, conceptionsIn),
    clip: usePart(fleeces.records, period, weighing),
    firstFleeces: usePart(fleeces.records, EVERY_YEAR, firstFleeceTrend),
    inherited: usePart(fleeces.records, EVERY_YEAR, inheritedTrend),
    failure: failure ?? fleeces.failure,
    isBusy,
    exportPdf: () => share(sendPdf),
  };
}
