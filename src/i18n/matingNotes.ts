import { historyAfter, isConfirmed, type DamHistory, type MatingEdits } from '@/models/breeding/damHistory';
import { hasEnded, type Span } from '@/models/breeding/spans';
import { daysUntilDue, dueDaysOf } from '@/models/breeding/workPlaces';
import { dayAt, dayNumber } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import type { Herd } from '@/models/herd';
import type { SireCandidate } from '@/models/issues';
import { PARENT_FIELD } from '@/models/parentRules';
import type { CalendarDay, Mating } from '@/models/types';

import type { Locale } from './locale';

/** "Mated Feb 1, 2026 with S-1 – Inti", with whichever of the two is known. */
export function describeMating(
  mating: Mating,
  herd: Herd,
  locale: Locale,
  role: ParentRole = 'sire',
): string {
  const mate = herd.get(mating[PARENT_FIELD[role]]);
  return describeDays(mating, mate ? animalLabel(mate) : null, locale);
}

/** Without `today`, it leaves out how far off that is, as paper must. */
export function describeDue(span: Span, { t, format }: Locale, today?: CalendarDay): string {
  const due = dueDaysOf(span);
  if (due === null) return t.mating.dueUnknown;
  const days = [...new Set([due.first, due.last])].map((day) => format.day(dayAt(day))).join(' – ');
  if (!isConfirmed(span)) return t.mating.dueIfPregnant(days);
  const daysLeft = today ? daysUntilDue(span, dayNumber(today)) : null;
  return t.mating.due(days, daysLeft === 0 && due.first < due.last ? null : daysLeft);
}

/** For a plan, where a dam that may be carrying must not pass for one to mate now. */
export function describeCarrying({ awaited, reproStatus }: DamHistory, locale: Locale): string | null {
  const latest = awaited[awaited.length - 1];
  return latest ? `${locale.t.reproStatus[reproStatus]} · ${describeDue(latest, locale)}` : null;
}

/** What a status that is set by hand will change, a line for each mating. */
export function describeEntry(edits: MatingEdits, history: DamHistory, herd: Herd, locale: Locale): string[] {
  const { mating: text, matingFate } = locale.t;
  const lines = historyAfter(history, edits).matings.flatMap((mating) => {
    const { id, date, result } = mating;
    const before = history.matings.find((each) => each.id === id);
    if (!before) return text.addsNote[result === 'born' || result === 'empty' ? result : 'mating'];
    if (before.result === result && before.date === date) return [];
    const replaced = hasEnded(before) ? matingFate[before.result] : null;
    return text.setsResult(describeMating(mating, herd, locale), matingFate[result], replaced);
  });
  return lines.length === 0 && edits.remove.length > 0 ? [text.takesNoteBack] : lines;
}

export function describeCandidate({ dates, days, wasEmpty }: SireCandidate, { t, format }: Locale): string {
  const when = days.length > 0 ? t.mating.daysBefore(days.join(', ')) : dates.map(format.day).join('; ');
  return [when, wasEmpty && t.mating.foundEmpty].filter(Boolean).join(' · ');
}

/** Of sires that were with her on the same days, any can be the one. */
export function describeAwaited(
  { mating }: Span,
  { matings }: DamHistory,
  herd: Herd,
  locale: Locale,
): string {
  const { date, lastDate } = mating;
  const together = matings.filter(
    (other) => date !== null && other.date === date && !other.lastDate === !lastDate,
  );
  if (together.length < 2) return describeMating(mating, herd, locale);
  const sires = together
    .map(({ sireId }) => herd.get(sireId))
    .map((sire) => (sire ? animalLabel(sire) : '?'));
  return describeDays(mating, locale.t.mating.either(sires), locale);
}

function describeDays({ date, lastDate }: Mating, mate: string | null, { t, format }: Locale): string {
  return lastDate
    ? t.mating.together(format.day(date!), format.day(lastDate), mate)
    : t.mating.mated(date && format.day(date), mate);
}
