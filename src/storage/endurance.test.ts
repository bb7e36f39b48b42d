import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { add, aFiberRecord, answering, importText, recordsFor } from '@test/bookActions';
import { bytesIn, freshFolder, launch, storedCounts, storedRecords } from '@test/folderDevice';
import { expectSoundHerd } from '@test/herdChecks';
import { enumeratePaths } from '@test/pathEnumeration';

import { unchangedInput } from '@/models/animalRules';
import { currentDay, daysAfter } from '@/models/dates';
import { UNKNOWN_SIRE, YES } from '@/models/doubts';
import { MATING_RESULTS, REPRO_STATUSES, STATUSES } from '@/models/enums';

import { inSequence } from './actions/action';
import { saveAnimal } from './actions/animals';
import { loadDemo, removeDemo } from './actions/demo';
import { saveMating, setResult } from './actions/matings';
import { deleteRecord, saveFiberRecord, setTodaysScore } from './actions/records';
import { deleteAnimal } from './actions/removal';
import { flawsOf } from './backup/flaws';
import { HISTORY_NAMES, linksOf } from './format/collections';

const IS_LONG_RUN = import.meta.env.MODE === 'long';
const KILLS = IS_LONG_RUN ? 200 : 24;
const ACTIONS = IS_LONG_RUN ? 10_000 : 1000;

/** Animals, condition entries, fiber records and farm name before each of the killed process's actions. */
const STATES = [
  '0 0 0 null',
  '1 1 0 null',
  '1001 1 0 null',
  '1026 40 50 null',
  '1001 1 0 null',
  '1001 1 0 Fundo',
  '1026 40 50 null',
  '1001 1 0 Fundo',
];

test(`killed ${KILLS} times, each action is whole or absent and every finished one is there`, async () => {
  const outfile = join('.build', 'killedProcess.cjs');
  buildSync({
    entryPoints: ['test/killedProcess.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  const interrupted = new Set();
  for (const [run, microseconds] of fc.sample(fc.noBias(fc.nat(6000)), KILLS).entries()) {
    const root = freshFolder();
    const child = spawn(process.execPath, [outfile, root], { stdio: ['ignore', 'pipe', 'inherit'] });
    // Imports, restores and undos take longest, so their kills are spread wider.
    const target = run % STATES.length;
    const delay = (microseconds / 1000) * ([1, 5, 6].includes(target) ? 15 : 1);
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (child.killed || !output.includes(`${target}\n`)) return;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delay);
      child.kill('SIGKILL');
    });
    expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);

    const begun = Number(output.trim().split('\n').at(-1)) % STATES.length;
    interrupted.add(begun);
    const { book, device } = await launch(root);
    const { herd, settings } = book.state;
    const counts = storedCounts(device).slice(0, 3);
    expect([STATES[begun], STATES[(begun + 1) % STATES.length]]).toContain(
      `${counts.join(' ')} ${settings.farmName}`,
    );
    expect(settings.demoLoaded).toBe(herd.hasDemo);
    expect(device.sql.raw.pragma('integrity_check', { simple: true })).toBe('ok');
    if (begun === STATES.length - 1 && counts[0] === 0) expect(bytesIn(root)).not.toMatch(/SAVED|Fundo/);
    device.sql.raw.close();
  }
  expect(interrupted.size).toBeGreaterThan(1);
});

test(`${ACTIONS} random actions keep the herd sound and its coefficients fresh`, async () => {
  let app = await launch();
  const outcomes = new Set();
  const rolls = fc.sample(fc.array(fc.noBias(fc.nat(9999)), { minLength: 5, maxLength: 5 }), ACTIONS);
  for (const [step, [kind, a, b, c, d]] of rolls.entries()) {
    const { book } = app;
    const { animals } = book.state.herd;
    const pick = (roll, among = animals) => among[roll % (among.length + 1)];
    const ofSex = (sex) => animals.filter((animal) => animal.sex === sex || d % 10 === 0);
    const parents = { sireId: pick(b, ofSex('M'))?.id ?? null, damId: pick(c, ofSex('F'))?.id ?? null };
    const own = { earTag: `${d % 2 ? 'T' : 't'}-${b % 40}`, sex: a % 2 ? 'M' : 'F', category: null };
    const target = pick(a);
    const run = (action) =>
      answering(book, action, ({ candidates }) =>
        candidates ? (pick(d, candidates)?.sireId ?? UNKNOWN_SIRE) : YES,
      );
    const change = (fields) =>
      target &&
      run(
        inSequence(
          saveAnimal(target.id, { ...unchangedInput(target), ...fields }),
          setTodaysScore(target.id, 1 + (d % 5)),
        ),
      );
    const row = (n) => `T-${n % 40},Suri,${n % 2 ? 'M' : 'H'},T-${(n + a) % 40},${pick(n + d)?.earTag ?? ''}`;
    const dam = pick(
      a,
      animals.filter(({ sex }) => sex === 'F'),
    );
    const daysAgo = (roll) => daysAfter(currentDay(), -[0, 20, 100, 340, 360, 700][roll % 6]);
    const withMating = async (action) => {
      const mating = dam && pick(b, await recordsFor(book, 'matings', dam.id));
      return mating && run(action(mating));
    };
    const mating = {
      id: `m-${step}`,
      damId: dam?.id,
      sireId: parents.sireId,
      date: daysAgo(c),
      lastDate: d % 4 ? null : daysAfter(daysAgo(c), 60),
      result: 'unchecked',
      resultDate: null,
    };
    const actions = [
      [4, 'mate', () => dam && run(saveMating(mating))],
      [2, 'check', () => withMating((found) => setResult(found, MATING_RESULTS[c % 4]))],
      [
        1,
        'correct',
        () => withMating((found) => saveMating({ ...found, sireId: parents.sireId, date: mating.date })),
      ],
      [1, 'unmate', () => withMating(({ id }) => deleteRecord('matings', id))],
      [2, 'birth', () => add(book, `id-${step}`, { ...own, ...parents, birthDate: daysAgo(a) })],
      [
        2,
        'status',
        () =>
          change({
            reproStatus: REPRO_STATUSES[b % 5],
            bredDate: d % 2 ? daysAgo(c) : null,
            status: STATUSES[c % 8] ?? 'Active',
          }),
      ],
      [4, 'add', () => add(book, `id-${step}`, { ...own, ...parents })],
      [2, 'edit', () => change({ ...own, birthDate: c % 2 ? null : `20${10 + (c % 15)}-01-01` })],
      [5, 'relink', () => change(parents)],
      [
        1,
        'import',
        () => importText(book, ['arete,raza,sexo,padre,madre', ...[b, c, d].map(row)].join('\n')),
      ],
      [4, 'delete', () => target && run(deleteAnimal(target.id))],
      [1, 'fiber', () => target && run(saveFiberRecord(aFiberRecord(`f-${step}`, target.id)))],
      [1, 'demo', () => run(a % 2 ? loadDemo : removeDemo)],
      [
        1,
        'reopen',
        () => app.device.sql.closeAsync().then(async () => void (app = await launch(app.device.root))),
      ],
    ].flatMap((action) => Array(action[0]).fill(action));
    const [, name, action] = actions[kind % actions.length];
    outcomes.add(`${name} ${(await action())?.kind}`);

    const { herd } = app.book.state;
    const stored = storedRecords(app.device);
    expect([...herd.animals].sort((x, y) => (x.id < y.id ? -1 : 1))).toEqual(stored.animals);
    expectSoundHerd(stored.animals, currentDay());
    const records = [...stored.conditionEntries, ...stored.fiberRecords];
    expect(records.filter((record) => !herd.get(record.animalId))).toEqual([]);
    expect(flawsOf(stored)).toEqual([]);
    expect(
      stored.matings.filter(
        ({ damId, sireId }) => herd.get(damId).sex !== 'F' || herd.get(sireId)?.sex === 'F',
      ),
    ).toEqual([]);

    const literal = enumeratePaths(stored.animals);
    const ids = stored.animals.map(({ id }) => id);
    const figures = herd.pedigree.sixGenerations(ids);
    expect(ids.filter((id, index) => Math.abs(figures[index] - literal.inbreeding(id)) > 1e-12)).toEqual([]);
    if (target && herd.get(target.id)) {
      for (const name of HISTORY_NAMES) {
        const naming = stored[name].filter((record) =>
          linksOf(name).some(([field]) => record[field] === target.id),
        );
        expect(new Set(await recordsFor(app.book, name, target.id))).toEqual(new Set(naming));
      }
    }
  }
  const expected = [
    'mate done',
    'check done',
    'correct done',
    'unmate done',
    'birth done',
    'status done',
    'add done',
    'add invalid',
    'relink done',
    'relink invalid',
    'delete done',
    'delete invalid',
  ];
  expect([...outcomes]).toEqual(expect.arrayContaining(expected));
  expect([...outcomes].filter((outcome) => outcome.includes('failed'))).toEqual([]);
});
