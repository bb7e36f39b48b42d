// A herd's year through every layer below the screens. It prints each result as a line of JSON.
// eslint-disable-next-line import/order -- the globals must be in place before any library loads
import { clock } from './globals';

import { readImportFile } from '@/documents/import/readFile';
import { errorListFile } from '@/documents/import/writeFiles';
import { animalPdf } from '@/documents/pdf/animalPdf';
import { penList } from '@/documents/pdf/penList';
import { reportPage } from '@/documents/report/reportPage';
import { createLocale } from '@/i18n/locale';
import { blankAnimal } from '@/models/animalRules';
import { makePlan } from '@/models/breeding/matingPlan';
import { finish } from '@/models/steps';
import { workOutPassedOn } from '@/selectors/breedingValues';
import { breedingWork } from '@/selectors/breedingWork';
import { historyOf } from '@/selectors/damHistories';
import { coarsestDams, damsToReview } from '@/selectors/damsToReview';
import { parentCandidates } from '@/selectors/parentCandidates';
import { fitToBreed, planCandidates, startingChoices } from '@/selectors/planChoices';
import { herdReport } from '@/selectors/report/herdReport';
import { matchTag, search } from '@/selectors/search';
import { shearingDay } from '@/selectors/shearing';
import { rankSires } from '@/selectors/sireRanking';
import { sortHerd, SORTS } from '@/selectors/sorts';
import { timelineOfDam } from '@/selectors/timeline';
import { saveAnimal } from '@/storage/actions/animals';
import { makeBackup } from '@/storage/actions/backup';
import { loadDemo, removeDemo } from '@/storage/actions/demo';
import { exportWorkbook } from '@/storage/actions/export';
import { importRows, planWith } from '@/storage/actions/import';
import { saveMating, setResult } from '@/storage/actions/matings';
import { savePlan } from '@/storage/actions/plan';
import { readBackup } from '@/storage/backup/readBackup';
import { HISTORY_NAMES } from '@/storage/format/collections';
import { HerdBook } from '@/storage/herdBook';
import { createMemoryRepository } from '@/storage/memoryRepository';

const locale = createLocale('es-BO', { decimalSeparator: ',' });
const say = (step, result) => print(JSON.stringify([step, result]));
const tagsOf = (entries) => entries.map(({ animal }) => animal.earTag);

/** Twenty generations of eight, deep enough for the kinship table. */
const CLOSED_LINE = Array.from({ length: 160 }, (_, i) => {
  const parent = (place) => (i < 8 ? '' : `L${i - (i % 8) - 8 + (place % 8)}`);
  return `L${i};;Suri;${i % 2 ? 'H' : 'M'};;${parent(2 * i)};${parent(2 * (i >> 1) + 1)};`;
});
const SHEET = [
  'N° Arete;Nombre;Raza;Sexo;F. Nac.;Padre;Madre;Valor',
  'Ñ-1;Ch’aska;Huacaya;H;25/03/2021;P-1;NN;S/ 1.200,50',
  'Ñ-2;;Llama;M;2019;;;',
  'Ñ-3;;Huacaya;M;2019;;;',
  ...CLOSED_LINE,
].join('\r\n');

function openBook() {
  let lastId = 0;
  const files = new Map();
  return HerdBook.open(createMemoryRepository(), {
    createId: () => `id-${++lastId}`,
    keyValues: { getItem: async () => null, setItem: async () => {} },
    safetyCopies: {
      write: async (name, bytes) => files.set(name, bytes),
      read: async (name) => files.get(name),
      removeAllBut: async () => {},
    },
  });
}

async function must(running) {
  const outcome = await running;
  if (['failed', 'invalid', 'doubtful'].includes(outcome.kind)) throw new Error(JSON.stringify(outcome));
  return outcome;
}

async function importInto(book, bytes, answers = {}) {
  const { plan } = await must(book.preview(planWith(await readImportFile(bytes, 'utf-8', 'PEN'), answers)));
  await must(book.run(importRows(plan, 'import')));
  return plan;
}

async function breed(book) {
  const { herd, settings } = book.state;
  const dam = herd.withTag('ñ-1');
  const ids = herd.animals.map(({ id }) => id);
  say('figures', [herd.pedigree.sixGenerations(ids), herd.pedigree.allGenerations(ids)]);
  say('sires', tagsOf(finish(rankSires(herd, herd.withTag('L159'), clock.day))));
  say('parents', tagsOf(parentCandidates(herd, dam.id, 'sire', clock.day)));

  const breeding = { herd, matings: new Map(), today: clock.day };
  const { chosenDams, chosenSires } = planCandidates(
    fitToBreed(herd, clock.day),
    startingChoices(herd),
    breeding,
  );
  const plan = finish(makePlan(herd.pedigree, { dams: chosenDams, sires: chosenSires, fixed: new Map() }));
  say('pen list', penList(plan, breeding, { settings, locale, today: clock.day }));
  await must(book.run(savePlan(plan, new Map())));

  const { sire } = plan.pairs.find((pair) => pair.dam === dam);
  const mating = { id: 'm', damId: dam.id, sireId: sire.id, date: clock.day, lastDate: null };
  await must(book.run(saveMating({ ...mating, result: 'unchecked', resultDate: null })));
  await must(book.run(setResult(mating, 'pregnant')));
  clock.day = '2028-01-09';
  const cria = { earTag: 'C-1', sex: 'F', breed: dam.breed, damId: dam.id, birthDate: clock.day };
  await must(book.run(saveAnimal('cria', { ...blankAnimal('PEN'), ...cria })));
}

async function lookThrough(book) {
  for (const name of HISTORY_NAMES) await book.loadAll(name);
  const { herd, settings, histories } = book.state;
  const fiber = histories.fiberRecords.byAnimal;
  const today = clock.day;
  say('found', [tagsOf(search(herd.entries, 'chaska')), matchTag(herd.members, 'killa').animal.earTag]);
  const passedOn = finish(workOutPassedOn({ herd, fiber, today }));
  for (const sort of SORTS) say(sort, tagsOf(sortHerd(herd.members, sort, { fiber, passedOn, today })));
  const breeding = { herd, matings: histories.matings.byAnimal, today };
  say('work', breedingWork(breeding));
  say('history', timelineOfDam(historyOf(herd.withTag('Ñ-1'), breeding)));
  await book.loadShearings('2027-11-15', today);
  say('shearing', shearingDay(book.state.shearings.records, '2027-11-15', 'lb'));

  const animal = herd.withTag('DEMO-15');
  const records = {
    conditionEntries: [],
    matings: [],
    history: historyOf(animal, breeding),
    fiberRecords: fiber.get(animal.id),
  };
  say('sheet', animalPdf({ animal, herd, passedOn, settings, today, locale, ...records }));
}

async function report(book) {
  for (const name of HISTORY_NAMES) await book.loadAll(name);
  const { herd, settings, histories } = book.state;
  const today = clock.day;
  const whole = { herd, today, fiber: histories.fiberRecords.byAnimal, matings: histories.matings.byAnimal };
  const passedOn = finish(workOutPassedOn(whole));
  const period = '2026';
  say('passed on', herd.animals.map(passedOn.of));
  say('to review', [...damsToReview(whole, coarsestDams(herd, passedOn, today))]);
  say(
    'report',
    reportPage(finish(herdReport(whole, period, 'lb')), { herd, period }, { settings, locale, today }),
  );
}

async function year() {
  const book = await openBook();
  const encode = (text) => new TextEncoder().encode(text);
  await must(book.run(loadDemo));
  await report(book);
  say('errors', errorListFile(await importInto(book, encode(SHEET), { keepParents: 'yes' }), locale));
  await breed(book);
  await importInto(book, encode('Arete,Fecha,Peso vellón (lb),MDF\nÑ-1,15-nov-27,5.5,21.4'));
  await lookThrough(book);

  say('backup', await readBackup((await must(book.preview(makeBackup))).bytes));
  await must(book.run(removeDemo));
  const other = await openBook();
  await importInto(other, (await must(book.preview(exportWorkbook(locale)))).bytes);
  say('workbook', other.state.herd.animals);
}

year().catch((error) => say('error', error.stack));
