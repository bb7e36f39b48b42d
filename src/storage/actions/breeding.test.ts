import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { anAnimal, inputOf } from '@test/animals';
import { add, edit, importText, recordsFor } from '@test/bookActions';
import { launch } from '@test/folderDevice';

import { unchangedInput } from '@/models/animalRules';
import { warnOfLateBirth } from '@/models/breeding/births';
import { sireEvidence } from '@/models/breeding/criaSire';
import { dueDateOf, matingsOfDam } from '@/models/breeding/matings';
import { currentDay, daysAfter } from '@/models/dates';
import { finish } from '@/models/steps';
import { breedingWork, WORK_PARTS } from '@/selectors/breedingWork';
import { reviewPlan } from '@/selectors/savedPlan';

import { markAsLeft, saveWithSireByMatings } from './animals';
import { deleteMating, saveMating, savePlan, setResult } from './breeding';
import { loadDemo, removeDemo } from './demo';
import { deleteAnimal } from './removal';

let book;
const on = (day) => vi.setSystemTime(new Date(`${day}T12:00`));
const mate = (id, sireId, date = currentDay()) =>
  book.run(saveMating({ id, damId: 'D', sireId, date, result: 'unchecked', resultDate: null }));
const find = (id, result) => book.run(setResult({ damId: 'D', id }, result));
const state = () => `${book.state.herd.get('D').reproStatus} ${book.state.herd.get('D').bredDate}`;
const matings = async () =>
  matingsOfDam(book.state.herd.get('D'), await recordsFor(book, 'matings', 'D'), currentDay());
const results = async () => (await matings()).map(({ result }) => result);
const bear = (birthDate, sireId = 'S') => add(book, 'C', { damId: 'D', sireId, birthDate, category: null });

async function work() {
  await Promise.all([book.loadAll('matings'), book.loadAll('plannedSires')]);
  const { herd, histories } = book.state;
  const parts = breedingWork(herd, histories.matings.byAnimal, histories.plannedSires.byAnimal, currentDay());
  return WORK_PARTS.flatMap((part) => parts[part].map(({ animal }) => `${part} ${animal.earTag}`));
}

beforeEach(async () => {
  on('2026-02-01');
  ({ book } = await launch());
  await add(book, 'D', { reproStatus: 'Lactating' });
  for (const tag of ['S', 'T']) await add(book, tag, { sex: 'M', category: 'Herdsire' });
});
afterEach(() => vi.useRealTimers());

test('a mating, its check and its birth each set her state, and each taken back puts it back', async () => {
  await mate('m', 'S');
  expect([state(), await work()]).toEqual(['Bred 2026-02-01', []]);
  on('2026-02-15');
  expect(await work()).toEqual(['toCheck D']);
  const { undo } = await find('m', 'empty');
  expect(state()).toBe('Open null');
  await book.run(undo);
  await find('m', 'pregnant');
  expect([state(), await work()]).toEqual(['Pregnant 2026-02-01', ['due D']]);
  on('2027-01-09');
  await bear('2027-01-09');
  expect([state(), await work(), await matings()]).toMatchObject([
    'Lactating null',
    [],
    [{ result: 'born', criaId: 'C' }],
  ]);
  await book.run(deleteAnimal('C'));
  expect([state(), await matings()]).toMatchObject([
    'Pregnant 2026-02-01',
    [{ resultDate: '2026-02-15', criaId: null }],
  ]);
  await book.run(deleteMating({ damId: 'D', id: 'm' }));
  expect(state()).toBe('Lactating null');
});

test('a new mating leaves an earlier pregnancy due, and its late birth leaves her bred', async () => {
  await mate('m', 'S');
  await find('m', 'pregnant');
  on('2027-01-25');
  await mate('n', 'T');
  expect([state(), await work()]).toEqual(['Bred 2027-01-25', ['due D']]);
  expect(sireEvidence(await matings(), '2027-01-09').candidates).toEqual([{ sireId: 'S', days: [342] }]);
  on('2027-01-28');
  await bear('2027-01-28');
  await edit(book, 'C', { birthDate: '2027-01-09' });
  expect([state(), await results()]).toEqual(['Bred 2027-01-25', ['born', 'unchecked']]);
});

test('only matings 310 to 385 days before a birth, and not found empty, name a sire', async () => {
  on('2026-06-01');
  await mate('m', 'S', '2026-02-01');
  await mate('n', 'T', '2026-02-20');
  const siresOn = async (day) => {
    const { candidates, isUnusual } = sireEvidence(await matings(), day);
    return isUnusual ? '' : candidates.map(({ sireId }) => sireId).join('');
  };
  const found = [];
  for (const days of [309, 310, 350, 385, 386]) found.push(await siresOn(daysAfter('2026-02-01', days)));
  expect(found).toEqual(['', 'S', 'ST', 'ST', 'T']);
  await find('n', 'empty');
  expect([await siresOn('2027-01-17'), state()]).toEqual(['S', 'Open null']);
});

test('a dam with only a bred date is due, and her birth closes that', async () => {
  await edit(book, 'D', { reproStatus: 'Pregnant', bredDate: '2025-03-01' });
  expect([await work(), dueDateOf((await matings())[0])]).toEqual([['due D'], '2026-02-06']);
  await bear('2026-02-01');
  expect([state(), await work()]).toEqual(['Lactating null', []]);
  await book.run(deleteAnimal('C'));
  expect(state()).toBe('Pregnant 2025-03-01');
});

test('an old animal entered with its dam does not touch her present pregnancy', async () => {
  await edit(book, 'D', { reproStatus: 'Pregnant' });
  await bear('2022-02-01');
  expect([state(), await recordsFor(book, 'matings', 'D')]).toEqual(['Pregnant null', []]);
});

test('correcting an old cria’s sire does not end the pregnancy that she carries now', async () => {
  await mate('m', 'S');
  on('2027-01-09');
  await bear('2027-01-09');
  on('2030-01-09');
  await edit(book, 'D', { reproStatus: 'Pregnant' });
  await edit(book, 'C', { sireId: 'T' });
  expect([state(), await work()]).toEqual(['Pregnant null', ['due D']]);
});

test('the form’s fields and the matings follow each other', async () => {
  await mate('m', 'S');
  await edit(book, 'D', { reproStatus: 'Pregnant', bredDate: '2026-01-30' });
  expect(await matings()).toMatchObject([{ sireId: 'S', date: '2026-01-30', result: 'pregnant' }]);
  await book.run(markAsLeft('D', 'Sold'));
  expect(await work()).toEqual([]);
  await edit(book, 'D', { status: 'Active' });
  expect(state()).toBe('Pregnant 2026-01-30');
  await edit(book, 'D', { reproStatus: 'Open' });
  expect([state(), await results()]).toEqual(['Open null', ['empty']]);
});

test('an imported cria closes its mating, and correcting that mating’s sire corrects the cria', async () => {
  await mate('m', 'S');
  on('2027-03-01');
  await importText(book, 'arete,raza,sexo,nacimiento,padre,madre\nC,Suri,H,2027-01-09,S,D');
  expect(state()).toBe('Lactating null');
  await book.run(saveMating({ ...(await matings())[0], sireId: 'T' }));
  expect(book.state.herd.withTag('C').sireId).toBe('T');
});

test('a mating can’t be recorded twice, in the future or with a female, and it protects its sire', async () => {
  expect((await Promise.all([mate('m', 'S'), mate('m', 'S')])).map(({ kind }) => kind)).toEqual([
    'done',
    'done',
  ]);
  expect((await mate('n', 'S')).issues.date.code).toBe('matingRepeated');
  expect((await mate('n', 'S', '2026-02-02')).issues.date.code).toBe('futureDate');
  expect((await mate('n', 'D')).issues.sireId.code).toBe('parentSex');
  expect(await book.run(deleteAnimal('S'))).toMatchObject({ block: 'matings' });
  await book.run(deleteAnimal('D'));
  expect(await book.run(deleteAnimal('S'))).toMatchObject({ kind: 'done' });
});

test('a plan replaces only its own dams’, ends with a mating, and goes stale with a sale or a new parent', async () => {
  for (const tag of ['E', 'F']) await add(book, tag);
  const plan = (...pairs) => {
    const { herd } = book.state;
    const pairOf = ([dam, sire]) => ({
      dam: herd.get(dam),
      sire: herd.get(sire),
      inbreeding: herd.pedigree.matings(dam, [sire])[0],
    });
    return book.run(savePlan({ pairs: pairs.map(pairOf), unplaced: [] }, new Map()));
  };
  await edit(book, 'D', { reproStatus: 'Pregnant' });
  await plan('DS', 'ES');
  await plan('FT');
  expect(await work()).toEqual(['toMate E', 'toMate F', 'toMate D', 'due D']);
  await mate('m', 'S');
  await book.run(markAsLeft('T', 'Sold'));
  await edit(book, 'E', { sireId: 'S' });
  const { herd, histories } = book.state;
  const { toMate } = breedingWork(
    herd,
    histories.matings.byAnimal,
    histories.plannedSires.byAnimal,
    currentDay(),
  );
  expect([...finish(reviewPlan(herd, toMate, currentDay())).stale]).toEqual([
    ['E', 'relinked'],
    ['F', 'sireGone'],
  ]);
});

test('the demo herd fills every part, and its removal leaves a real dam’s mating without the demo sire', async () => {
  await book.run(loadDemo);
  expect(new Set((await work()).map((line) => line.split(' ')[0]))).toEqual(new Set(WORK_PARTS));
  await mate('m', book.state.herd.withTag('DEMO-02').id);
  await book.run(removeDemo);
  expect((await book.countRecords()).counts).toMatchObject({ matings: 1, plannedSires: 0 });
  expect([state(), await matings()]).toMatchObject(['Bred 2026-02-01', [{ sireId: null }]]);
});

describe('a status or a bred date set by hand falsifies no mating', () => {
  beforeEach(async () => {
    await mate('m', 'S');
    await find('m', 'pregnant');
  });

  test('last year’s sheet can’t move this year’s mating', async () => {
    on('2027-01-25');
    await bear('2027-01-09');
    await mate('n', 'T');
    const { plan } = await importText(
      book,
      'Arete;Estado reproductivo;Fecha de servicio\nD;Preñada;2026-02-01',
      { update: 'yes' },
    );
    expect([plan.rows[0].problems[0].issue.code, state()]).toEqual(['beforeLaterRecord', 'Bred 2027-01-25']);
  });

  test('Lactating does not end a pregnancy that can’t have been born', async () => {
    on('2026-06-01');
    expect((await edit(book, 'D', { reproStatus: 'Lactating' })).issues.reproStatus.code).toBe('matingOpen');
  });

  test('Lactating set late hides no mating that followed the birth', async () => {
    on('2027-02-01');
    await edit(book, 'D', { reproStatus: 'Lactating' });
    await mate('n', 'T', '2027-01-25');
    expect([state(), await results()]).toEqual(['Bred 2027-01-25', ['born', 'unchecked']]);
  });

  test('a corrected bred date is still one pregnancy', async () => {
    on('2026-06-01');
    await edit(book, 'D', { bredDate: '2026-03-01' });
    expect(await matings()).toMatchObject([{ sireId: 'S', date: '2026-03-01' }]);
  });

  test('a cria in a file closes it, also by its month and beside its dam’s own row', async () => {
    on('2027-03-01');
    await importText(
      book,
      'Arete;Raza;Sexo;F. Nac.;Padre;Madre;Estado reproductivo\nD;Huacaya;H;;;;\nC;Huacaya;H;01/2027;S;D;',
    );
    expect([state(), await results()]).toEqual(['Lactating null', ['born']]);
  });

  test('a cria given to another dam takes that dam’s sire, and reopens the first one’s pregnancy', async () => {
    await add(book, 'E');
    await book.run(
      saveMating({
        id: 'e',
        damId: 'E',
        sireId: 'T',
        date: '2026-02-01',
        result: 'unchecked',
        resultDate: null,
      }),
    );
    on('2027-01-09');
    await bear('2027-01-09');
    await book.run(saveWithSireByMatings('C', { ...unchangedInput(book.state.herd.get('C')), damId: 'E' }));
    expect([book.state.herd.get('C').sireId, state()]).toEqual(['T', 'Pregnant 2026-02-01']);
  });
});

test('a mating never checked is forgotten three years on, and an undated pregnancy takes its late-entered mating', async () => {
  await mate('m', 'S');
  on('2029-02-01');
  await mate('n', 'T');
  await find('n', 'empty');
  expect([state(), await work()]).toEqual(['Open null', []]);
  on('2029-08-01');
  await edit(book, 'D', { reproStatus: 'Pregnant' });
  await mate('o', 'S', '2029-03-01');
  expect([state(), await work()]).toEqual(['Pregnant 2029-03-01', ['due D']]);
});

describe('repeat matings and late entries', () => {
  const register = (birthDate) =>
    book.run(saveWithSireByMatings('C', inputOf(anAnimal('C', { damId: 'D', birthDate, category: null }))));
  const correctBirth = (birthDate) =>
    book.run(saveWithSireByMatings('C', { ...unchangedInput(book.state.herd.get('C')), birthDate }));

  beforeEach(async () => {
    await mate('m', 'S');
    on('2026-03-01');
    await find('m', 'pregnant');
  });

  test('a birth left at today’s date does not end the next pregnancy, and is pointed out', async () => {
    on('2027-02-10');
    await mate('n', 'T', '2027-01-24');
    await find('n', 'pregnant');
    expect(warnOfLateBirth(await matings(), '2027-02-10')).toEqual({
      code: 'bornAfterNextMating',
      date: '2027-01-24',
    });
    expect(warnOfLateBirth(await matings(), '2027-01-09')).toBeUndefined();
    await register('2027-02-10');
    expect([state(), await work(), await results()]).toEqual([
      'Pregnant 2027-01-24',
      ['due D'],
      ['born', 'pregnant'],
    ]);
    on('2028-01-01');
    await add(book, 'C2', { damId: 'D', sireId: 'T', birthDate: '2028-01-01', category: null });
    expect([state(), await work()]).toEqual(['Lactating null', []]);
  });

  test.each(['empty', 'aborted'])(
    '%s after a repeat ends that season’s pregnancy, until it is undone',
    async (loss) => {
      on('2026-05-10');
      await mate('n', 'T', '2026-04-20');
      const { undo } = await find('n', loss);
      expect([state(), await work()]).toEqual(['Open null', []]);
      await book.run(undo);
      expect([state(), await work()]).toEqual(['Bred 2026-04-20', ['toCheck D', 'due D']]);
    },
  );

  test('empty after next season’s mating leaves the birth that was never entered due', async () => {
    on('2027-02-10');
    await mate('n', 'T', '2027-01-24');
    await find('n', 'empty');
    expect(await work()).toEqual(['due D']);
  });

  test('pregnant and empty on one day say which mating took', async () => {
    await mate('n', 'T', '2026-02-10');
    await find('n', 'empty');
    expect([state(), await work()]).toEqual(['Pregnant 2026-02-01', ['due D']]);
  });

  test('a pregnancy set on the dam after a later loss holds, with its sire', async () => {
    on('2026-05-10');
    await mate('n', 'T', '2026-04-20');
    await find('n', 'empty');
    await edit(book, 'D', { reproStatus: 'Pregnant', bredDate: '2026-02-01' });
    expect([state(), await work(), await results()]).toEqual([
      'Pregnant 2026-02-01',
      ['due D'],
      ['pregnant', 'empty'],
    ]);
  });

  test('Open by hand can’t wipe out last season’s birth, but she can be sold in a file', async () => {
    on('2027-02-10');
    await mate('n', 'T', '2027-01-25');
    expect((await edit(book, 'D', { reproStatus: 'Open' })).issues.reproStatus.code).toBe('birthPending');
    await importText(book, 'Arete,Estado\nD,Vendida', { update: 'yes' });
    expect(book.state.herd.get('D').status).toBe('Sold');
  });

  test.each(['2027', null])(
    'an old cria’s birth changed to %s does not reopen the pregnancy',
    async (birthDate) => {
      on('2027-01-09');
      await register('2027-01-09');
      on('2029-06-01');
      await correctBirth(birthDate);
      expect([book.state.herd.get('C').sireId, state(), await results()]).toEqual([
        'S',
        'Lactating null',
        ['born'],
      ]);
    },
  );

  test('two matings of a season found pregnant are one pregnancy', async () => {
    on('2026-04-01');
    await mate('n', 'S', '2026-03-05');
    await find('n', 'pregnant');
    expect(await work()).toEqual(['due D']);
    await find('n', 'aborted');
    expect(state()).toBe('Open null');
  });

  test('a doubt about the sire stops the save, also when a corrected date brings it', async () => {
    await mate('n', 'T');
    on('2027-02-25');
    expect((await register('2027-01-09')).issues.sireId.code).toBe('sireUndecided');
    await register('2027-02-25');
    expect(book.state.herd.get('C').sireId).toBe('T');
    expect((await correctBirth('2027-01-09')).issues.sireId.code).toBe('sireUndecided');
  });

  test('a filled-in sire stays for an approximate birth, and goes for one before his mating', async () => {
    on('2027-01-10');
    await register('2027-01-10');
    const asMonth = await book.preview(
      saveWithSireByMatings('C', { ...unchangedInput(book.state.herd.get('C')), birthDate: '2027-01' }),
    );
    expect(asMonth.change.animals.save[0].sireId).toBe('S');
    await correctBirth('2026-01-10');
    expect([book.state.herd.get('C').sireId, state()]).toEqual([null, 'Pregnant 2026-02-01']);
  });

  test('an early birth asks for its sire, and then closes his mating', async () => {
    on('2026-12-02');
    expect((await register('2026-12-02')).issues.sireId.code).toBe('sireUndecided');
    await bear('2026-12-02');
    expect(await matings()).toMatchObject([{ date: '2026-02-01', result: 'born', criaId: 'C' }]);
  });

  test('a birth closes the confirmed mating before a nearer unchecked one', async () => {
    await mate('n', 'S', '2026-01-25');
    on('2027-01-02');
    await register('2027-01-02');
    expect(await results()).toEqual(['born', 'unchecked']);
  });

  test('a mating with a cria stays near its birth, which outlives it', async () => {
    on('2027-01-09');
    await register('2027-01-09');
    const { issues } = await book.run(saveMating({ ...(await matings())[0], date: '2027-01-01' }));
    expect(issues.date.code).toBe('againstBirth');
    await book.run(deleteMating({ damId: 'D', id: 'm' }));
    expect([state(), await matings()]).toMatchObject(['Lactating null', [{ date: null, criaId: 'C' }]]);
  });
});

test('deleting a mating recorded by mistake brings her planned sire back', async () => {
  const [dam, sire] = ['D', 'T'].map((id) => book.state.herd.get(id));
  const pairs = [{ dam, sire, inbreeding: { sixGenerations: 0, allGenerations: 0 } }];
  await book.run(savePlan({ pairs, unplaced: [] }, new Map([['D', 'T']])));
  await mate('m', 'S');
  expect(await work()).toEqual([]);
  await book.run(deleteMating({ damId: 'D', id: 'm' }));
  expect(await recordsFor(book, 'plannedSires', 'D')).toMatchObject([{ sireId: 'T', isFixed: true }]);
});

test('correcting a cria that has no recorded mating leaves its dam’s state alone', async () => {
  await edit(book, 'D', { reproStatus: 'Open' });
  await bear('2026-02-01', null);
  await edit(book, 'C', { sireId: 'S', birthDate: '2026-01-29' });
  expect(state()).toBe('Lactating null');
  on('2029-02-01');
  await edit(book, 'D', { reproStatus: 'Open' });
  await edit(book, 'C', { birthDate: '2026-01-31' });
  expect(state()).toBe('Open null');
});

test('a planned sire who turns out to be female does not take over his dam’s plan', async () => {
  const [dam, sire] = ['D', 'T'].map((id) => book.state.herd.get(id));
  const pairs = [{ dam, sire, inbreeding: { sixGenerations: 0, allGenerations: 0 } }];
  await book.run(savePlan({ pairs, unplaced: [] }, new Map()));
  expect(await edit(book, 'T', { sex: 'F' })).toMatchObject({ kind: 'done' });
  expect(await work()).toEqual(['toMate D']);
});
