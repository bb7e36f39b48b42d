import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { add, answering, edit, editing, importText, ordering, planOf, recordsFor } from '@test/bookActions';
import { breedingBook, cria, day, found, mating, newFarm, on, screensOf } from '@test/breedingYear';
import { english } from '@test/importing';

import { rowDescriber } from '@/documents/import/describeRow';
import { isOpen } from '@/documents/import/questions';
import { animalPdf } from '@/documents/pdf/animalPdf';
import { likelyBredDate } from '@/models/breeding/statusEntry';
import { NO, YES } from '@/models/doubts';
import { breedingWork } from '@/selectors/breedingWork';
import { isClockBehind } from '@/selectors/clock';
import { historyOf } from '@/selectors/damHistories';
import { timelineOfSire } from '@/selectors/timeline';
import { undoable } from '@/storage/undo/inverse';
import { takeBack } from '@/storage/undo/takeBack';

import { saveAnimal } from './animals';
import { loadDemo, removeDemo } from './demo';
import { setResult } from './matings';
import { deleteRecord } from './records';
import { deleteAnimal } from './removal';
import { saveStillbirth } from './stillbirth';

let book;
const shown = () => screensOf(book);
const setStatus = (reproStatus, bredDate = null) => edit(book, 'D', { reproStatus, bredDate });
const sireOf = (tag) => book.state.herd.withTag(tag).sireId;
const criaFile = (birth, sire = '') =>
  `arete,raza,sexo,nacimiento,padre,madre\nC,Huacaya,H,${birth},${sire},D`;
const PREGNANT_BY_A = {
  status: 'Pregnant',
  bredDate: day(0),
  list: 'due A',
  timeline: [`${day(0)} A pregnant`],
};

async function history() {
  return historyOf(book.state.herd.get('D'), await breedingBook(book));
}

beforeEach(async () => (book = await newFarm()));
afterEach(() => vi.useRealTimers());

describe('a status set by hand', () => {
  test('stays in her history and on the buyer’s sheet once she is sold', async () => {
    on(100);
    await setStatus('Pregnant', day(0));
    await book.run(ordering(['D'], 'sell'));
    expect(await shown()).toEqual({
      status: 'NotApplicable',
      bredDate: null,
      list: '',
      timeline: [`${day(0)} ? pregnant`],
    });
    const { herd, settings } = book.state;
    const rest = {
      conditionEntries: [],
      fiberRecords: [],
      offspring: { count: 0 },
      today: day(100),
      locale: english,
    };
    const { html } = animalPdf({
      animal: herd.get('D'),
      history: await history(),
      herd,
      settings,
      ...rest,
    });
    expect(html).toContain('Mated Jan 31, 2026. <b>Due Jan 8, 2027</b>');
  });

  test.each([
    ['Open', 100, 100],
    ['Open', 100, 200],
    ['Bred', 100, 100],
    ['Lactating', 340, 340],
  ])('from Pregnant to %s on day %i and back on day %i keeps the sire', async (status, first, back) => {
    on(first);
    await book.run(mating('A', 0, found('pregnant', 30)));
    await setStatus(status, day(0));
    expect((await shown()).status).toBe(status);
    on(back);
    await setStatus('Pregnant', likelyBredDate(await history()));
    expect(await shown()).toEqual(PREGNANT_BY_A);
  });

  test('set back with no date, as a file may, keeps the sire too', async () => {
    on(100);
    await book.run(mating('A', 0, found('pregnant', 30)));
    for (const word of ['Vacía', 'Preñada'])
      await importText(book, `Arete,Estado reproductivo\nD,${word}`, { update: YES });
    expect(await shown()).toEqual(PREGNANT_BY_A);
  });

  test('applies to a mating within 14 days, and is otherwise a mating with an unknown sire', async () => {
    on(60);
    await book.run(mating('A', 0));
    await setStatus('Bred', day(14));
    expect((await shown()).timeline).toEqual([`${day(14)} A unchecked`]);
    await setStatus('Bred', day(29));
    expect((await shown()).timeline).toEqual([`${day(29)} ? unchecked`, `${day(14)} A repeated`]);
  });

  test('on the day that she was found empty is a new mating', async () => {
    on(14);
    await book.run(mating('A', 0, found('empty', 14)));
    await setStatus('Bred', day(14));
    expect((await shown()).timeline).toEqual([`${day(14)} ? unchecked`, `${day(0)} A empty`]);
  });

  test('with a corrected or added date is still one pregnancy', async () => {
    on(100);
    for (const date of [null, day(40), day(0), day(30)]) await setStatus('Pregnant', date);
    expect((await shown()).timeline).toEqual([`${day(30)} ? pregnant`]);
  });

  test('of Lactating lasts 8 months, or until she is set to Open', async () => {
    await setStatus('Lactating');
    const statuses = [];
    for (const [count, status] of [[241], [242], [100, 'Open'], [101, 'Lactating']]) {
      on(count);
      if (status) await setStatus(status);
      statuses.push((await shown()).status);
    }
    expect(statuses).toEqual(['Lactating', 'Open', 'Open', 'Lactating']);
    expect((await shown()).timeline).toEqual(['null ? born']);
  });

  test('of Lactating by a slip leaves nothing, and ends no pregnancy that can’t have been born', async () => {
    await setStatus('Lactating');
    await setStatus('Open');
    expect(await recordsFor(book, 'matings', 'D')).toEqual([]);
    on(120);
    await book.run(mating('A', 0, found('pregnant', 30)));
    await setStatus('Lactating');
    expect(await shown()).toMatchObject({ status: 'Pregnant', list: 'due A' });
  });

  test.each(['Lactating', 'Pregnant', 'Bred'])(
    'of %s while the clock says 2035 hides no later mating',
    async (status) => {
      on(3400);
      await setStatus(status);
      on(0);
      await book.run(mating('A', 0));
      expect(await shown()).toMatchObject({
        status: 'Bred',
        timeline: [`${day(0)} A unchecked`, 'null ? future'],
      });
    },
  );

  test('in last year’s file can’t move this year’s mating, however often it is imported', async () => {
    on(360);
    for (const action of [mating('A', 0), cria('C', day(342)), mating('B', 358)]) await book.run(action);
    const before = await shown();
    const { plan } = await importText(
      book,
      `Arete;Estado reproductivo;Fecha de servicio\nD;Preñada;${day(0)}`,
      { update: YES },
    );
    expect(plan.rows).toMatchObject([
      { outcome: 'unchanged', problems: [{ issue: { code: 'statusNotKept', shown: 'Bred' } }] },
    ]);
    expect(await shown()).toEqual(before);
  });

  test('in a file, then her next mating, then last season’s cria, leaves her to check', async () => {
    await importText(book, 'Arete,Estado reproductivo\nD,Preñada', { update: YES });
    on(40);
    await book.run(mating('B', 25));
    await book.run(cria('C', day(8)));
    expect([await shown(), sireOf('C')]).toMatchObject([{ status: 'Bred', list: 'toCheck B' }, null]);
  });

  test.each([
    [YES, 'Pregnant'],
    [NO, 'Lactating'],
  ])('of Pregnant is asked about for an earlier birth: pregnant again, %s', async (answer, status) => {
    await setStatus('Pregnant');
    const { asked } = await answering(book, cria('C', day(-60)), () => answer);
    expect([asked.map(({ issue }) => issue.code), (await shown()).status]).toEqual([
      ['pregnantSinceBirth'],
      status,
    ]);
    expect(await book.run(cria('OLD', day(-800)))).toMatchObject({ kind: 'done' });
  });
});

describe('a cria’s sire', () => {
  beforeEach(async () => {
    on(350);
    await book.run(mating('A', 0, found('pregnant', 30)));
  });

  test.each(['2027-01', '2027', null])('stays when its birth becomes %s', async (birthDate) => {
    await book.run(cria('C', day(342)));
    expect(await book.run(editing(book, 'C', { birthDate }))).toMatchObject({ kind: 'done' });
    expect(sireOf('C')).toBe('A');
  });

  test('is asked about, and never cleared, when its birth or its dam no longer fits him', async () => {
    await add(book, 'E');
    await book.run(mating('B', 0, { damId: 'E' }));
    await book.run(cria('C', day(342)));
    const choicesAfter = async (fields) =>
      (await book.run(editing(book, 'C', fields))).doubt.candidates.map(({ sireId }) => sireId);
    expect(await choicesAfter({ birthDate: day(-20) })).toEqual(['A']);
    expect(await choicesAfter({ damId: 'E' })).toEqual(['B', 'A']);
    await answering(book, editing(book, 'C', { damId: 'E' }), () => 'B');
    expect([sireOf('C'), await shown()]).toEqual(['B', PREGNANT_BY_A]);
  });

  test('chosen against the matings is asked about', async () => {
    await book.run(cria('C', day(342)));
    const input = { ...book.state.herd.get('C'), reproStatus: null, sireId: 'B' };
    expect((await book.run(saveAnimal('C', input, { isSireChosen: true }))).doubt.issue.code).toBe(
      'sireAgainstMatings',
    );
    const plan = await planOf(book, criaFile(day(342), 'B').replace('\nC', '\nC2'), { 'same c2': 'other' });
    expect(plan.rows[0].problems).toMatchObject([
      { level: 'warning', issue: { code: 'birthsTooClose' } },
      { level: 'warning', issue: { code: 'sireAgainstMatings' } },
    ]);
  });

  test.each([day(342), '01/2027'])(
    'comes from the mating in an import too, born %s, as its preview shows',
    async (birth) => {
      const { plan } = await importText(book, criaFile(birth));
      expect(rowDescriber(plan, english, 'kg', day(350))(plan.rows[0]).join('\n')).toMatch(
        /Sire: A · Dam: D\nThe sire comes from/,
      );
      expect([sireOf('C'), (await shown()).status]).toEqual(['A', 'Lactating']);
    },
  );

  test('in doubt is a question of the import, and unknown until it is answered', async () => {
    await book.run(mating('B', 10));
    const plan = await planOf(book, criaFile(day(342)));
    expect(plan.questions.filter(isOpen)).toMatchObject([
      { kind: 'criaSire', choices: ['A', 'B', 'leaveOut'], answer: null },
    ]);
    expect(plan.rows).toMatchObject([
      { animal: { sireId: null }, problems: [{ issue: { code: 'sireUndecided' } }] },
    ]);
    await importText(book, criaFile(day(342)), { 'sire of c': 'B' });
    expect(sireOf('C')).toBe('B');
  });

  test('is asked about when its mating is entered or corrected afterwards', async () => {
    await book.run(deleteRecord('matings', 'A0'));
    await importText(book, criaFile(day(342)));
    const entered = await answering(book, mating('A', 0), () => 'A');
    expect([entered.asked.length, sireOf('C'), await shown()]).toMatchObject([
      1,
      'A',
      { status: 'Lactating', list: 'toMate from 357' },
    ]);
    expect(await book.run(mating('A', 0, found('pregnant', 30)))).toMatchObject({ kind: 'done' });
    const corrected = await answering(book, mating('B', 0, { id: 'A0' }), () => 'B');
    expect([corrected.asked.length, sireOf('C')]).toEqual([1, 'B']);
  });

  test('takes the credit, and the other sire’s mating does not count as a pregnancy', async () => {
    await book.run(mating('B', 10));
    await answering(book, cria('C', day(345)), () => 'B');
    const breeding = await breedingBook(book);
    const fates = ['A', 'B'].map((id) =>
      timelineOfSire(breeding.herd.get(id), breeding).map(({ fate }) => fate),
    );
    expect(fates).toEqual([['closed'], ['born']]);
  });

  test('a second cria by mistake is asked about, and does not end her next pregnancy', async () => {
    await book.run(cria('C', day(342)));
    on(420);
    await book.run(mating('B', 360, found('pregnant', 400)));
    const { asked } = await answering(book, cria('C2', day(420)), ({ asks }) =>
      asks === 'forSire' ? 'A' : YES,
    );
    expect(asked.slice(0, 2).map(({ issue }) => issue.code)).toEqual([
      'birthsTooClose',
      'bornAfterNextMating',
    ]);
    expect(await shown()).toMatchObject({ status: 'Pregnant', list: 'due B' });
  });

  test.each([day(342), '2027-01'])(
    'a stillbirth of %s makes no animal, and ends the pregnancy',
    async (date) => {
      await book.run(saveStillbirth('lost', 'D', date));
      expect(await shown()).toMatchObject({
        status: 'Open',
        timeline: ['null ? stillborn', `${day(0)} A stillborn`],
      });
      expect(book.state.herd.animals).toHaveLength(3);
      expect((await book.run(cria('C', day(345)))).doubt.issue.code).toBe('stillbirthTooClose');
    },
  );
});

test.each([
  [YES, 'Open'],
  [NO, 'Bred'],
])('a stillbirth too soon after a mating is asked about: from that mating, %s', async (answer, status) => {
  on(200);
  await book.run(mating('A', 0));
  await answering(book, saveStillbirth('lost', 'D', day(200)), () => answer);
  expect((await shown()).status).toBe(status);
});

test('a check is undone whole, with the note that it took in', async () => {
  on(60);
  await setStatus('Pregnant');
  await book.run(mating('A', 0));
  const { undo } = await book.run(undoable(setResult({ damId: 'D', id: 'A0' }, 'aborted')));
  expect((await shown()).status).toBe('Open');
  await book.run(takeBack(undo));
  expect(await shown()).toEqual(PREGNANT_BY_A);
});

test('a female under 10 months can’t be mated by the form, a status, a file or a corrected birth', async () => {
  await edit(book, 'D', { birthDate: day(-300) });
  expect((await book.run(mating('A', 0))).issues.date.code).toBe('tooYoungToMate');
  expect((await setStatus('Pregnant')).issues.reproStatus.code).toBe('tooYoungToMate');
  const plan = await planOf(
    book,
    `arete,raza,sexo,nacimiento,estado reproductivo\nY,Suri,H,${day(-200)},Preñada`,
  );
  expect(plan.rows).toMatchObject([
    { outcome: 'skipped', problems: [{ issue: { code: 'tooYoungToMate' } }] },
  ]);
  on(30);
  expect((await setStatus('Bred', day(0))).issues.bredDate.code).toBe('tooYoungToMate');
  await book.run(mating('A', 10));
  expect((await edit(book, 'D', { birthDate: day(-200) })).issues.birthDate.code).toBe('matedTooYoung');
});

test('a mating can’t be recorded twice, in the future, backwards or with a female, and it protects its sire', async () => {
  const twice = await Promise.all([book.run(mating('A', 0)), book.run(mating('A', 0))]);
  expect(twice.map(({ kind }) => kind)).toEqual(['done', 'done']);
  const issuesOf = async (...record) => (await book.run(mating(...record))).issues;
  expect((await issuesOf('A', 0, { id: 'other' })).date.code).toBe('matingRepeated');
  expect((await issuesOf('A', 1)).date.code).toBe('futureDate');
  expect((await issuesOf('B', 0, { lastDate: day(-1) })).lastDate.code).toBe('badLastDay');
  expect((await issuesOf('B', -100, found('born', 0))).date.code).toBe('againstBirth');
  expect((await issuesOf('D', 0)).sireId.code).toBe('parentSex');
  expect(await book.run(deleteAnimal('A'))).toMatchObject({ block: 'matings' });
  await book.run(deleteAnimal('D'));
  expect(await book.run(deleteAnimal('A'))).toMatchObject({ kind: 'done' });
});

test('those due now head the Due list, and the long overdue are apart', async () => {
  on(400);
  const matedOn = { SOON: 65, LATE: 30, TODAY: 58, GONE: 0, FAR: 300 };
  for (const [damId, count] of Object.entries(matedOn)) {
    await add(book, damId);
    await book.run(mating('A', count, { damId, ...found('pregnant', 400) }));
  }
  const { due, longOverdue } = breedingWork(await breedingBook(book));
  expect([due, longOverdue].map((items) => items.map(({ animal }) => animal.id))).toEqual([
    ['TODAY', 'SOON', 'LATE', 'FAR'],
    ['GONE'],
  ]);
});

test('a clock that is behind the book is told from one that was once ahead', async () => {
  const isBehind = async () => {
    const { herd, matings, today } = await breedingBook(book);
    return isClockBehind(herd, matings, today);
  };
  on(-3000);
  expect(await isBehind()).toBe(false);
  on(0);
  await book.run(mating('A', 0));
  expect(await isBehind()).toBe(false);
  on(-30);
  expect([await isBehind(), await shown()]).toMatchObject([
    true,
    { status: 'Open', timeline: [`${day(0)} A future`] },
  ]);
});

test('the demo herd fills every part, and its removal leaves a real dam’s mating without the demo sire', async () => {
  await book.run(loadDemo);
  expect(Object.values(breedingWork(await breedingBook(book))).every((part) => part.length > 0)).toBe(true);
  await book.run(mating(book.state.herd.withTag('DEMO-02').id, 0));
  await book.run(removeDemo);
  expect((await book.countRecords()).counts).toMatchObject({ matings: 1, plannedSires: 0 });
  expect((await shown()).timeline).toEqual([`${day(0)} ? unchecked`]);
});
