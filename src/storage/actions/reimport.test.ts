// The app's own export, brought into an empty book or into the book as it has become since.
import fc from 'fast-check';
import { readXlsx, writeXlsx } from 'hucre';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  add,
  aFiberRecord,
  answering,
  backUp,
  edit,
  importText,
  ordering,
  planOf,
  recordsFor,
  restoreFile,
} from '@test/bookActions';
import { cria, day, found, mating, newFarm, on, screensOf } from '@test/breedingYear';
import { launch, storedRecords } from '@test/folderDevice';
import { english } from '@test/importing';
import { actAtRandom, anyRolls } from '@test/randomActions';

import { rowDescriber } from '@/documents/import/describeRow';
import { isWritten } from '@/documents/import/planRecords';
import { isOpen } from '@/documents/import/questions';
import { draftOf, inputOfDraft } from '@/hooks/animal-form/animalDraft';
import { createLocale } from '@/i18n/locale';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';

import { saveAnimal } from './animals';
import { loadDemo, removeDemo } from './demo';
import { exportWorkbook } from './export';
import { deleteRecord, saveFiberRecord } from './records';
import { deleteAnimal, removeFalseAncestor } from './removal';

const RUNS = { numRuns: import.meta.env.MODE === 'long' ? 300 : 30 };
const UPDATING = { update: 'yes', keepParents: 'yes' };

beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

const exportOf = async (book, locale = english) => (await book.preview(exportWorkbook(locale))).bytes;

async function withCell(bytes, tag, heading, value) {
  const [{ name, rows }] = (await readXlsx(bytes)).sheets;
  rows.find(([own]) => own === tag)[rows[0].indexOf(heading)] = value;
  return writeXlsx({ sheets: [{ name, rows }] });
}

/** The animals and their fleeces, without the ids and the times of saving. */
async function contentsOf(book) {
  await book.loadAll('fiberRecords');
  const { herd, histories } = book.state;
  return herd.animals.map(({ id, sireId, damId, createdAt, updatedAt, ...animal }) => ({
    ...animal,
    category: categoryOn(herd.get(id), currentDay()),
    parents: [sireId, damId].map((parent) => herd.get(parent)?.earTag),
    fleeces: new Set(
      (histories.fiberRecords.byAnimal.get(id) ?? []).map(({ id: _, animalId, ...fleece }) => fleece),
    ),
  }));
}

test('export and import into an empty book give the same animals and fleeces, for any tags and text', async () => {
  on(0);
  const marks = [
    'NA',
    'SN',
    '0',
    'TOTAL-1',
    'Total',
    'Promedio',
    'Arete',
    'none',
    'x',
    '00',
    'DEMO-99',
    '17-sep',
    '1E5',
    '-5',
  ];
  const tag = fc.oneof(fc.constantFrom(...marks), fc.stringMatching(/^[A-Zañ0-9][A-Zñ0-9-]{0,8}$/));
  const odd = [
    'S/N',
    '-',
    '?',
    '#REF!',
    'a\ufffeb',
    '\ud800',
    'a\u200bb',
    'a\r\nb',
    '_x0041\u0001',
    '=1+1',
    'a|b',
    ' 007 ',
  ];
  const text = fc.oneof(
    fc.constantFrom(...odd),
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ maxLength: 8 }),
  );
  const typed = fc.record({
    earTag: tag,
    name: text,
    notes: text,
    buyer: text,
    cause: text,
    flock: text,
    fiberColor: text,
    isCulled: fc.boolean(),
    retag: fc.option(tag),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(typed, { minLength: 3, maxLength: 6 }),
      fc.constantFrom('en-US', 'es-BO'),
      fc.boolean(),
      async (drafts, language, hasDemo) => {
        const [{ book }, { book: empty }] = [await launch(), await launch()];
        const locale = createLocale(language);
        if (hasDemo) await book.run(loadDemo);
        const last = {};
        for (const [index, { isCulled, retag, ...draft }] of drafts.entries()) {
          const [id, sex] = [book.createId(), index % 2 ? 'M' : 'F'];
          const { settings } = book.state;
          const fields = {
            ...draft,
            sex,
            breed: 'Suri',
            status: isCulled ? 'Culled' : 'Active',
            isOtherColor: true,
            sireId: last.M ?? null,
            damId: last.F ?? null,
          };
          const save = (stored, changes) =>
            answering(
              book,
              saveAnimal(
                id,
                inputOfDraft({ ...draftOf(stored, settings, locale.format), ...changes }, settings),
              ),
            );
          if ((await save(undefined, fields)).kind !== 'done') continue;
          if (retag) await save(book.state.herd.get(id), { earTag: retag });
          last[sex] = id;
          for (const shearDate of [day(-60), day(-30)])
            await answering(book, saveFiberRecord(aFiberRecord(book.createId(), id, { shearDate })));
        }
        const bytes = await exportOf(book, locale);
        for (const sheet of [locale.t.workbook.animals, locale.t.workbook.fiber])
          await importText(empty, bytes, { sheet });
        expect(await contentsOf(empty)).toEqual(await contentsOf(book));
        for (const sheet of [locale.t.workbook.animals, locale.t.workbook.fiber])
          expect(
            (await planOf(book, bytes, { sheet, ...UPDATING })).rows.filter(
              ({ outcome }) => outcome !== 'unchanged',
            ),
          ).toEqual([]);
      },
    ),
    RUNS,
  );
});

test('an earlier, unedited export with Update changes no animal, whatever was done in between', async () => {
  const some = fc.array(anyRolls, { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(some, some, async (first, then) => {
      on(0);
      const { book, device } = await launch();
      async function live(rolls) {
        for (const roll of rolls) {
          vi.setSystemTime(Date.now() + 1000 + (roll[4] % 3) * 10 * 86_400_000);
          await actAtRandom(book, roll);
        }
      }
      await live(first);
      fc.pre(book.state.herd.animals.length > 0);
      const bytes = await exportOf(book);
      await live(then);
      fc.pre(book.state.herd.animals.length > 0);
      const before = storedRecords(device);
      await importText(book, bytes, { sheet: 'Animals', ...UPDATING });
      if ((await readXlsx(bytes)).sheets[1].rows.length > 1)
        await importText(book, bytes, { sheet: 'Fiber', ...UPDATING });
      const after = storedRecords(device);
      expect(after).toEqual(before);
    }),
    RUNS,
  );
});

test('January’s export with one name changed brings only that in March, and a held row goes in when ticked', async () => {
  const book = await newFarm();
  await add(book, 'C', { sireId: 'A' });
  const january = await exportOf(book);
  on(40);
  await book.run(mating('A', 10, found('pregnant', 30)));
  await book.run(ordering(['B'], 'sell'));
  await edit(book, 'A', { earTag: 'A-2' });
  await edit(book, 'B', { earTag: 'A' });
  const bytes = await withCell(january, 'D', 'Name', 'Luna');
  const { plan } = await importText(book, bytes, UPDATING);
  expect(plan.rows.map(({ earTag, outcome, hold }) => `${earTag} ${hold ?? outcome}`)).toEqual([
    'A unchanged',
    'B returns',
    'C unchanged',
    'D updated',
  ]);
  expect([
    book.state.herd.get('D').name,
    book.state.herd.get('C').sireId,
    (await screensOf(book)).status,
  ]).toEqual(['Luna', 'A', 'Pregnant']);

  const renamed = await withCell(january, 'D', 'Name', 'Sol');
  expect((await planOf(book, renamed, UPDATING)).rows[3]).toMatchObject({
    outcome: 'unticked',
    hold: 'changedSince',
  });
  await importText(book, renamed, { ...UPDATING, 'row 5': 'yes' });
  expect([book.state.herd.get('D').name, (await screensOf(book)).status]).toEqual(['Sol', 'Pregnant']);
});

test.each([
  ['Arete,Estado reproductivo\nD,Vacía', 'altersMating'],
  ['Arete,Estado reproductivo\nD,Preñada', 'altersMating'],
  ['Arete,Estado\nB,Activo', 'returns'],
  ['Arete,Nombre\nB,Inti', undefined],
])('in her own sheet, %j is held back as %s', async (text, hold) => {
  const book = await newFarm();
  on(40);
  await book.run(mating('A', 10));
  await book.run(ordering(['B'], 'die'));
  expect((await planOf(book, text, UPDATING)).rows).toMatchObject([
    { hold, outcome: hold ? 'unticked' : 'updated' },
  ]);
});

test.each([
  ['kept the old tag', 'P-1'],
  ['removed the old tag', null],
])(
  'a herder’s export brings his births and nothing else, where the breeder has %s',
  async (_, formerTags) => {
    const book = await newFarm();
    await add(book, 'E');
    await book.run(mating('A', 0, found('pregnant', 0)));
    await add(book, 'P-1', { damId: 'E', birthDate: day(0) });
    const herder = await launch();
    await restoreFile(herder.session, await backUp(book));
    on(345);
    await edit(book, 'P-1', { earTag: 'N-9', formerTags, name: 'Chispa' });
    await herder.session.phase.book.run(cria('C', day(342)));

    const { plan } = await importText(book, await exportOf(herder.session.phase.book), UPDATING);
    expect(plan.questions.filter(isOpen).map(({ id }) => id)).toEqual([]);
    expect(book.state.herd.animals.map(({ earTag }) => earTag)).toEqual(['A', 'B', 'C', 'D', 'E', 'N-9']);
    const row = plan.rows.find(({ earTag }) => earTag === 'C');
    expect(rowDescriber(plan, english, 'kg', currentDay())(row)).toContain('Dam D: Pregnant → Lactating');
  },
);

test('demo animals that she has removed do not come back, and a later demo herd gets no second records', async () => {
  const book = await newFarm();
  await book.run(loadDemo);
  const bytes = await exportOf(book);
  await book.run(removeDemo);
  await importText(book, bytes, UPDATING);
  expect(book.state.herd.animals).toHaveLength(3);
  on(400);
  await book.run(loadDemo);
  expect((await planOf(book, bytes, { sheet: 'Fiber' })).rows.filter(isWritten)).toEqual([]);
});

test('a false ancestor goes in one step, with every link to it', async () => {
  const { book } = await launch();
  await importText(book, 'Arete,Raza,Sexo,Padre\nA,Suri,H,Comprado\nB,Suri,M,Comprado', {
    keepParents: 'yes',
    'sire_tag comprado': '#ancestor',
  });
  await book.run(removeFalseAncestor(book.state.herd.withTag('Comprado').id));
  expect(book.state.herd.animals).toMatchObject([
    { earTag: 'A', sireId: null },
    { earTag: 'B', sireId: null },
  ]);
});

async function withHerder(book) {
  const herder = await launch();
  await restoreFile(herder.session, await backUp(book));
  return herder.session.phase.book;
}

test('a tag that was given out again takes neither the cria nor the fleece of its former wearer', async () => {
  const book = await newFarm();
  const herder = await withHerder(book);
  on(345);
  await edit(book, 'A', { earTag: 'A-2', formerTags: 'A' });
  await add(book, 'young', { earTag: 'A', sex: 'M' });
  await herder.run(cria('K', day(342), { sireId: 'A' }));
  await herder.run(saveFiberRecord(aFiberRecord('f', 'A', { shearDate: day(300) })));
  const bytes = await exportOf(herder);
  for (const sheet of ['Animals', 'Fiber']) await importText(book, bytes, { sheet, ...UPDATING });
  expect([book.state.herd.withTag('K').sireId, (await recordsFor(book, 'fiberRecords', 'A')).length]).toEqual(
    ['A', 1],
  );
});

test('two crias that got one tag on two phones are not taken for one', async () => {
  const book = await newFarm();
  const herder = await withHerder(book);
  on(345);
  await add(book, 'hers', { earTag: 'C', sex: 'M', birthDate: day(300) });
  await herder.run(cria('C', day(342)));
  const problemOf = async (answers) =>
    (await planOf(book, await exportOf(herder), { ...UPDATING, ...answers })).rows[2].problems[0].issue.code;
  expect([await problemOf({}), await problemOf({ 'same c': 'other' })]).toEqual([
    'mayBeKnown',
    'tagOfAnother',
  ]);
});

test('what she has deleted or redated since the export stays so', async () => {
  const book = await newFarm();
  for (const id of ['D', 'A'])
    await book.run(saveFiberRecord(aFiberRecord(`f${id}`, id, { shearDate: day(-400) })));
  const bytes = await exportOf(book);
  await book.run(deleteAnimal('B'));
  await book.run(deleteRecord('fiberRecords', 'fA'));
  await book.run(saveFiberRecord(aFiberRecord('fD', 'D', { shearDate: day(-35) })));
  const outcomesOf = async (sheet) =>
    (await planOf(book, bytes, { sheet, ...UPDATING })).rows.map(({ hold, outcome }) => hold ?? outcome);
  expect([await outcomesOf('Animals'), await outcomesOf('Fiber')]).toEqual([
    ['unchanged', 'deleted', 'unchanged'],
    ['deleted', 'unchanged'],
  ]);
});

test('a tag that is edited in the export is asked about, and can retag its animal', async () => {
  const book = await newFarm();
  const bytes = await withCell(await exportOf(book), 'A', 'Ear tag', 'A-7');
  expect((await planOf(book, bytes, UPDATING)).questions.filter(isOpen)).toMatchObject([
    { id: 'same a-7', other: 'A' },
  ]);
  await importText(book, bytes, { ...UPDATING, 'same a-7': 'same' });
  expect(book.state.herd.get('A')).toMatchObject({ earTag: 'A-7', formerTags: 'A' });
});

test('a deleted animal’s fleece does not go to the one that now wears its tag', async () => {
  const book = await newFarm();
  await book.run(saveFiberRecord(aFiberRecord('f', 'D')));
  const bytes = await exportOf(book);
  await book.run(deleteAnimal('D'));
  await add(book, 'other', { earTag: 'D' });
  expect((await planOf(book, bytes, { sheet: 'Fiber' })).rows).toMatchObject([
    { outcome: 'unticked', hold: 'deleted' },
  ]);
});
