// Which days of a dam's matings may still bring a cria.
import { dayNumber } from '@/models/dates';
import type { Mating } from '@/models/types';

import {
  CHECK_AFTER_DAYS,
  dayOfResult,
  daysOfMating,
  POSSIBLE_GESTATION,
  SEASON_GAP_DAYS,
  USUAL_GESTATION,
  type Days,
} from './calendar';

/** A pregnancy is often noted from a list that is some weeks old. */
const NOTED_LATE_DAYS = 30;

/** Some or all of a mating's days. */
export interface Span extends Days {
  mating: Mating;
  /** The first day on which a birth can end it. The spans of one season share it. */
  birthFrom: number;
}

export interface Birth extends Days {
  /** Dated by the day that it was noted, which may be months after it. */
  isRough?: boolean;
}

const isLoss = ({ result }: Mating): boolean =>
  result === 'empty' || result === 'aborted' || result === 'stillborn';

export const hasEnded = (mating: Mating): boolean => isLoss(mating) || mating.result === 'born';

/** Whole matings, oldest first. One with no date is a season of its own. */
export function spansOf(matings: readonly Mating[]): Span[] {
  const spans = matings
    .filter((mating) => mating.date !== null || !hasEnded(mating))
    .map((mating) => ({ ...daysOfMating(mating), mating, birthFrom: 0 }))
    .sort((a, b) => a.first - b.first);
  const season = { first: 0, last: -Infinity };
  for (const span of spans) {
    const { mating } = span;
    if (mating.date === null) {
      const found = mating.result === 'pregnant' ? dayOfResult(mating) - NOTED_LATE_DAYS : Infinity;
      span.birthFrom = Math.min(dayNumber(mating.notedDate!), found);
      continue;
    }
    if (span.first - season.last >= SEASON_GAP_DAYS) season.first = span.first;
    season.last = Math.max(season.last, span.last);
    span.birthFrom = season.first + POSSIBLE_GESTATION.min;
  }
  return spans;
}

function without(span: Span, first: number, last: number): Span[] {
  return [
    { ...span, last: Math.min(span.last, first - 1) },
    { ...span, first: Math.max(span.first, last + 1) },
  ].filter((part) => part.first <= part.last);
}

function afterLoss(span: Span, loss: Span): Span[] {
  const day = dayOfResult(loss.mating);
  const isCheck = loss.mating.result === 'empty';
  // Pregnant and empty on one day say which of two matings took.
  if (span.mating.result === 'pregnant' && dayOfResult(span.mating) >= (isCheck ? day : day + 1))
    return [span];
  const reach = day - (isCheck ? CHECK_AFTER_DAYS : 1);
  const own = loss.mating.lastDate ? Math.min(loss.last, reach) : loss.last;
  const endsRepeats = !isCheck && span.birthFrom === loss.birthFrom;
  return without(span, loss.first - USUAL_GESTATION.min, endsRepeats ? Math.max(own, reach) : own);
}

/** What Empty, abortions and stillbirths leave. */
export function afterLosses(spans: Span[], counts = isLoss): Span[] {
  return spans
    .filter(({ mating }) => counts(mating))
    .reduce((left, loss) => left.flatMap((span) => afterLoss(span, loss)), spans);
}

function afterBirth(span: Span, birth: Birth): Span[] {
  // One that may be months old needs more than the shortest pregnancy to be this season's.
  const margin = birth.isRough ? USUAL_GESTATION.min - POSSIBLE_GESTATION.min : 0;
  if (birth.last < span.birthFrom + margin) return [span];
  if (span.mating.date === null) return birth.isRough ? [span] : [];
  // The days after a birth are the next season's.
  return without({ ...span, birthFrom: birth.first + POSSIBLE_GESTATION.min }, -Infinity, birth.first - 1);
}

/** What births leave, of the spans that losses have left. `births` are oldest first. */
export function afterBirths(spans: Span[], births: readonly Birth[]): Span[] {
  return births.reduce((left, birth) => left.flatMap((span) => afterBirth(span, birth)), spans);
}

const hasLapsed = ({ last }: Days, today: number): boolean => today - last >= POSSIBLE_GESTATION.max;

/** The latest comes last. */
export function openSpans(matings: readonly Mating[], births: readonly Birth[], today: number): Span[] {
  if (matings.length === 0) return [];
  const current = afterLosses(spansOf(matings)).filter((span) => !hasLapsed(span, today));
  return afterBirths(current, births).sort((a, b) => a.last - b.last);
}
