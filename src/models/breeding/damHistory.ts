import { endsReproduction, isOnFarm } from '@/models/animalRules';
import { categoryOn, isYoung, TUI_FROM_MONTHS } from '@/models/category';
import { dayAt, dayNumber, isMonthsBefore } from '@/models/dates';
import type { ReproStatus } from '@/models/enums';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import type { Animal, CalendarDay, Mating, ReproState } from '@/models/types';

import { CHECK_AFTER_DAYS, dayOfResult } from './calendar';
import { damFacts, type DamFacts } from './damFacts';
import { hasEnded, openSpans, type Span } from './spans';

/** All that a female's matings and offspring say about her on one day. None of it is stored. */
export interface DamHistory extends DamFacts, ReproState {
  dam: Animal;
  today: CalendarDay;
  /** Her own matings, as they are stored. */
  records: readonly Mating[];
  offspring: readonly Animal[];
  /** The sires that were left with her for some days, since their leaving ends those. */
  penSires: readonly Animal[];
  /** Every span that may still bring a cria. */
  open: Span[];
  /** Of those, the ones that she is checked or due by. The latest comes last. */
  awaited: Span[];
  isNursing: boolean;
}

export const isConfirmed = ({ mating }: Span): boolean => mating.result === 'pregnant';

/** A season goes by its pregnancy, or else by its latest mating. A mating too late for that check needs its own. */
function leadsOf(season: Span[]): Span[] {
  const latest = season[season.length - 1];
  const confirmed = season
    .filter(isConfirmed)
    .sort((a, b) => dayOfResult(a.mating) - dayOfResult(b.mating))
    .pop();
  if (!confirmed) return [latest];
  return !isConfirmed(latest) && latest.first + CHECK_AFTER_DAYS > dayOfResult(confirmed.mating)
    ? [confirmed, latest]
    : [confirmed];
}

/** Her birth of the last months whose cria is not registered, and the later note of Open that ends its nursing. */
export function unregisteredNursing(
  { matings, notesOf }: DamFacts,
  today: CalendarDay,
): { birth?: Mating; weaning?: Mating } {
  const birth = matings.find(
    (mating) =>
      mating.result === 'born' && !isMonthsBefore(dayAt(dayOfResult(mating)), today, TUI_FROM_MONTHS),
  );
  const isWeaning = (note: Mating) =>
    note.date === null && note.result === 'empty' && dayOfResult(note) >= dayOfResult(birth!);
  return { birth, weaning: birth && matings.concat(...notesOf.values()).find(isWeaning) };
}

function isNursing(facts: DamFacts, offspring: readonly Animal[], today: CalendarDay): boolean {
  const isAtFoot = (cria: Animal) =>
    isOnFarm(cria) && (cria.birthDate ?? '') <= today && categoryOn(cria, today) === 'Cria';
  const { birth, weaning } = unregisteredNursing(facts, today);
  return (birth !== undefined && !weaning) || offspring.some(isAtFoot);
}

function statusOf({ dam, today, matings, offspring, awaited, isNursing }: DamHistory): ReproStatus {
  if (awaited.length > 0) return isConfirmed(awaited[awaited.length - 1]) ? 'Pregnant' : 'Bred';
  if (isNursing) return 'Lactating';
  const hasBred = matings.length + offspring.length > 0;
  return dam.isAncestorOnly || (!hasBred && isYoung(categoryOn(dam, today))) ? 'NotApplicable' : 'Open';
}

export function penSiresOf(named: readonly Mating[], herd: Pick<Herd, 'get'>): Animal[] {
  const sires: Animal[] = [];
  for (const { sireId, lastDate } of named) {
    const sire = lastDate !== null && herd.get(sireId);
    if (sire) sires.push(sire);
  }
  return sires;
}

/** A dam and a sire are together only until one of them leaves the farm. */
function whileTogether(mating: Mating, dam: Animal, sires: readonly Animal[]): Mating {
  if (mating.lastDate === null) return mating;
  const [parted] = [dam.leftDate, sires.find(({ id }) => id === mating.sireId)?.leftDate]
    .filter((day) => day && day >= mating.date! && day < mating.lastDate!)
    .sort();
  return parted ? { ...mating, lastDate: parted } : mating;
}

/** `named` are the matings that name her. One who was taken for a male can be named as a sire too. */
export function damHistory(
  dam: Animal,
  named: readonly Mating[],
  offspring: readonly Animal[],
  { herd, today }: { herd: Pick<Herd, 'get'>; today: CalendarDay },
): DamHistory {
  const records = named.filter(({ damId }) => damId === dam.id);
  const penSires = penSiresOf(named, herd);
  const facts = damFacts(
    records.map((mating) => whileTogether(mating, dam, penSires)),
    offspring,
    today,
  );
  const open = openSpans(facts.matings, facts.births, dayNumber(today));
  const seasons = open.length > 1 ? [...groupBy(open, ({ birthFrom }) => birthFrom).values()] : undefined;
  const awaited = seasons?.flatMap(leadsOf).sort((a, b) => a.last - b.last) ?? open;
  // Field by field: an interpreter takes several times as long over a spread.
  const history: DamHistory = {
    matings: facts.matings,
    births: facts.births,
    notesOf: facts.notesOf,
    dam,
    today,
    records,
    offspring,
    penSires,
    open,
    awaited,
    isNursing: isNursing(facts, offspring, today),
    reproStatus: 'NotApplicable',
    bredDate: null,
  };
  if (endsReproduction(dam.status)) return history;
  history.reproStatus = statusOf(history);
  history.bredDate = awaited[awaited.length - 1]?.mating.date ?? null;
  return history;
}

/** For a cria that is being entered or corrected, whose stored birth must not count against it. */
export function historyWithout(
  criaId: string | undefined,
  dam: Animal,
  named: readonly Mating[],
  { herd, today }: { herd: Herd; today: CalendarDay },
): DamHistory {
  const others = herd.offspringOf(dam.id).filter(({ id }) => id !== criaId);
  return damHistory(dam, named, others, { herd, today });
}

export interface MatingEdits {
  save: Mating[];
  remove: string[];
}

/** With the result that a note has given it, if one has. */
export function matingAsShown({ records, matings, notesOf }: DamHistory, id: string): Mating | undefined {
  return (notesOf.has(id) ? matings : records).find((mating) => mating.id === id);
}

/** A note stays if it is from well before the new result, or from well after the mating has ended. */
function isCorrectedBy(mating: Mating, note: Mating): boolean {
  const daysLater = dayOfResult(note) - dayOfResult(mating);
  return (
    mating.result === 'unchecked' ||
    (daysLater > -CHECK_AFTER_DAYS && (daysLater < CHECK_AFTER_DAYS || !hasEnded(mating)))
  );
}

/** A result that comes from a note and is left alone stays the note's. What she changes is her own. */
export function editsOf(history: DamHistory, matings: Mating[], remove: string[] = []): MatingEdits {
  const edits: MatingEdits = { save: [], remove: [...remove] };
  for (const mating of matings) {
    const shown = matingAsShown(history, mating.id);
    const isAsShown = shown?.result === mating.result && shown.resultDate === mating.resultDate;
    const stored = history.records.find(({ id }) => id === mating.id);
    const { result, resultDate } = isAsShown ? stored! : mating;
    // Nor is a last day stored that only the leaving of one of the two has given.
    const derived = history.matings.find(({ id }) => id === mating.id);
    const { lastDate } = stored && derived?.lastDate === mating.lastDate ? stored : mating;
    edits.save.push({ ...mating, lastDate, result, resultDate, isDemo: false });
    for (const note of history.notesOf.get(mating.id) ?? [])
      if (!isAsShown && isCorrectedBy(mating, note)) edits.remove.push(note.id);
  }
  return edits;
}

export function historyAfter(
  { dam, records, offspring, penSires, today }: DamHistory,
  { save, remove }: MatingEdits,
): DamHistory {
  const herd = { get: (id: string | null) => penSires.find((sire) => sire.id === id) };
  const gone = [...remove, ...save.map(({ id }) => id)];
  return damHistory(dam, [...records.filter(({ id }) => !gone.includes(id)), ...save], offspring, {
    herd,
    today,
  });
}
