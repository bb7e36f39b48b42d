import fc from 'fast-check';
import { expect, test } from 'vitest';

import { female, male, TODAY } from '@test/animals';
import { add, aFiberRecord, importText } from '@test/bookActions';
import { launch } from '@test/folderDevice';
import { expectSoundHerd } from '@test/herdChecks';
import { english, importFile } from '@test/importing';

import { rowDescriber } from '@/documents/import/describeRow';
import { totalsOf } from '@/documents/import/report';
import { Herd } from '@/models/herd';
import { saveFiberRecord } from '@/storage/actions/records';
import { takeBackStored } from '@/storage/undo/storedUndo';

const answers = { update: 'yes' };
const herd = Herd.of([
  male('S', null, null, { birthDate: '2018-02-14', name: 'Inti', valueAmount: 90, valueCurrency: 'USD' }),
  female('D'),
  female('X', 'S', 'D', { birthDate: '2021-01-01' }),
]);

test('without the choice nothing changes, and an unchanged row is no error', async () => {
  const { plan, records, problems, outcomes } = await importFile(
    'arete,nombre,padre\ns,Inti,\nX,Sisa,\nD,,S',
    { herd },
  );
  expect([records, outcomes]).toEqual([[], ['unchanged', 'skipped', 'skipped']]);
  expect(problems).toEqual(['3 error ear_tag tagInHerd', '4 error ear_tag tagInHerd']);
  expect(plan.offers).toMatchObject({ updates: 2, restoredLinks: 1 });
  expect(totalsOf(plan).skipped).toBe(3);
});

test('only filled cells change, and the preview has old and new', async () => {
  const { plan, records } = await importFile(
    'arete,nombre,nacimiento,valor,estado\ns,,2018,90,vendido\nD,,,,',
    { herd, answers },
  );
  expect(records).toEqual([
    { ...herd.get('S'), status: 'Sold', category: 'Adult Male', updatedAt: expect.any(String) },
  ]);
  expect(totalsOf(plan)).toMatchObject({ updated: 1, unchanged: 1, skipped: 0 });
  expect(rowDescriber(plan, english, 'kg', TODAY)(plan.rows[0])).toEqual(['Status: Active → Sold']);
});

test.each([
  ['a parent’s sex', 'S,F,,,', ['2 error sex sexAgainstOffspring']],
  ['a parent’s birth', 'S,,2020-06-01,,', ['2 error birth_date birthAgainstOffspring']],
  ['an offspring’s birth', 'X,,2018-06-01,,', ['2 error birth_date parentTooYoung']],
  ['a loop through the herd', 'D,,,,X', ['2 warning dam_tag parentInLoop']],
  ['a second row for one animal', 'D,,,,\nD,,2011,,', ['3 error ear_tag tagRepeated']],
])('%s can’t break the herd', async (_, rows, expected) => {
  const { problems, records } = await importFile(`arete,sexo,nacimiento,padre,madre\n${rows}`, {
    herd,
    answers,
  });
  expect([problems, records]).toEqual([expected, []]);
});

test('rows are judged together: a sire may become female as his offspring gets another', async () => {
  const { problems, animals } = await importFile('arete,raza,sexo,padre\nS,,H,\nX,,,T\nT,Suri,M,', {
    herd,
    answers,
  });
  expect([problems, animals.S.sex, animals.X.sire]).toEqual([[], 'F', 'T']);
});

test('a birth can’t move past the animal’s own records, and an import can be undone', async () => {
  const { book } = await launch();
  await add(book, 'A');
  await add(book, 'B');
  await book.run(saveFiberRecord(aFiberRecord('f', 'A')));
  const before = book.state.herd.animals;
  const { plan } = await importText(book, 'arete,nacimiento\nA,2026-01-01\nB,2026-01-01', answers);
  expect(plan.rows.map(({ outcome, problems }) => problems[0]?.issue.code ?? outcome)).toEqual([
    'bornAfterRecords',
    'updated',
  ]);
  await book.run(takeBackStored);
  expect(book.state.herd.animals).toEqual(before);
});

test('an update never leaves a herd that breaks a rule, and the same file changes nothing the second time', async () => {
  const tag = fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F');
  const parent = fc.oneof(tag, fc.constantFrom('', '', 'NN', 'OLD-1'));
  const birth = fc.constantFrom('', '', '2015', '2017-06', '2019-01-01', '2019-06-01', '2021-01-01');
  const row = fc.tuple(
    tag,
    fc.constantFrom('M', 'H', 'M', 'H', ''),
    birth,
    parent,
    parent,
    fc.constantFrom('', '', 'vendido', 'vivo', 'x'),
  );
  const file = fc.tuple(fc.array(row, { minLength: 1, maxLength: 7 }), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(file, { minLength: 3, maxLength: 3 }), async (files) => {
      let current = Herd.empty;
      for (const [rows, keepsParents] of files) {
        const text = [
          'raza,arete,sexo,F. Nac.,padre,madre,estado',
          ...rows.map((cells) => `Suri,${cells}`),
        ].join('\n');
        const chosen = { ...answers, keepParents: keepsParents ? 'yes' : undefined };
        const before = JSON.stringify(current.animals);
        const next = (await importFile(text, { herd: current, answers: chosen })).herd;
        expect(JSON.stringify(current.animals)).toBe(before);
        expectSoundHerd(next.animals, TODAY);
        expect((await importFile(text, { herd: next, answers: chosen })).records).toEqual([]);
        current = next;
      }
    }),
    { numRuns: Number(process.env.RUNS ?? 1000) },
  );
});

test('a paper ancestor’s own row brings it into the herd, but a row of parents alone does not', async () => {
  const options = { herd: Herd.of([male('V', null, null, { isAncestorOnly: true }), male('G')]), answers };
  expect((await importFile('arete,sexo\nV,M', options)).animals.V.isAncestorOnly).toBe(false);
  expect((await importFile('arete,padre\nV,G', options)).animals.V).toMatchObject({
    sire: 'G',
    isAncestorOnly: true,
  });
});

test('a reproductive word under Estado is an active animal in that state', async () => {
  const { animals } = await importFile('arete,raza,sexo,estado\nA,Suri,H,Preñada\nB,Suri,H,Vendida');
  expect(Object.values(animals)).toMatchObject([
    { status: 'Active', reproStatus: 'Pregnant' },
    { status: 'Sold' },
  ]);
});

test.each(['-', 'S/N', 'NN', 'sin dato', '#REF!'])('%s replaces no name and no note', async (mark) => {
  const noted = Herd.of([female('A', null, null, { name: 'Killa', notes: 'Vacunada' })]);
  expect(
    (await importFile(`Arete,Observaciones,Nombre\nA,${mark},${mark}`, { herd: noted, answers })).outcomes,
  ).toEqual(['unchanged']);
});

test('a row whose link was left out is already in the herd the second time', async () => {
  const text = 'Arete,Raza,Sexo,Padre\nP,Suri,H,\nA,Suri,H,P';
  const { outcomes, plan } = await importFile(text, { herd: (await importFile(text)).herd });
  expect([outcomes, plan.offers.updates]).toEqual([['unchanged', 'unchanged'], 0]);
});
