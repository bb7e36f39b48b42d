// Drives a real book through a dam's year, with days counted from her first record, and reads what the screens show.
import { vi } from 'vitest';

import { WORK_PARTS } from '@/models/breeding/workPlaces';
import { currentDay } from '@/models/dates';
import { breedingWork } from '@/selectors/breedingWork';
import { historyOf } from '@/selectors/damHistories';
import { timelineOfDam } from '@/selectors/timeline';
import { saveAnimal } from '@/storage/actions/animals';
import { saveMating } from '@/storage/actions/matings';

import { anAnimal, inputOf } from './animals';
import { add, aMating } from './bookActions';
import { launch } from './folderDevice';

const START = Date.UTC(2026, 0, 31);
const DAY_MS = 86_400_000;

/** Days 335 to 365 are January 2027. */
export const day = (count) => new Date(START + count * DAY_MS).toISOString().slice(0, 10);
export const on = (count) => vi.setSystemTime(new Date(`${day(count)}T12:00`));

/** On day 0, with the dam D and the sires A and B. */
export async function newFarm() {
  on(0);
  const { book } = await launch();
  await add(book, 'D');
  for (const tag of ['A', 'B']) await add(book, tag, { sex: 'M', category: 'Herdsire' });
  return book;
}

/** Its id is the sire and the day, as in "A0". */
export const mating = (sireId, first, fields = {}) =>
  saveMating(aMating(`${sireId}${first}`, 'D', sireId, { date: day(first), ...fields }));

export const found = (result, count) => ({ result, resultDate: day(count) });

export const cria = (tag, birthDate, fields = {}) =>
  saveAnimal(tag, inputOf(anAnimal(tag, { damId: 'D', birthDate, ...fields })));

export async function breedingBook(book) {
  await Promise.all([book.loadAll('matings'), book.loadAll('plannedSires')]);
  const { herd, histories } = book.state;
  return {
    herd,
    matings: histories.matings.byAnimal,
    plans: histories.plannedSires.byAnimal,
    today: currentDay(),
  };
}

export async function screensOf(book, matings) {
  const breeding = { ...(await breedingBook(book)), ...(matings && { matings }) };
  const history = historyOf(breeding.herd.get('D'), breeding);
  const work = breedingWork(breeding);
  const list = [...WORK_PARTS, 'longOverdue'].flatMap((part) =>
    work[part]
      .filter(({ animal }) => animal.id === 'D')
      .map(({ place: { span, readyOn } }) => {
        const from = readyOn - START / DAY_MS;
        const waits = part.startsWith('to') && day(from) > breeding.today;
        return [part, span && (span.mating.sireId ?? '?'), waits && `from ${from}`].filter(Boolean).join(' ');
      }),
  );
  const timeline = timelineOfDam(history).map(({ mating, fate, cria }) =>
    mating
      ? `${mating.date} ${mating.sireId ?? '?'} ${fate}`
      : `${cria.birthDate} cria of ${cria.sireId ?? '?'}`,
  );
  return { status: history.reproStatus, bredDate: history.bredDate, list: list.join(', '), timeline };
}
