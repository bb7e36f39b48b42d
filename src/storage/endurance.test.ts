import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { recordsFor } from '@test/bookActions';
import { bytesIn, freshFolder, launch, storedCounts, storedRecords } from '@test/folderDevice';
import { expectSoundHerd } from '@test/herdChecks';
import { enumeratePaths } from '@test/pathEnumeration';
import { actAtRandom, anyRolls } from '@test/randomActions';

import { currentDay } from '@/models/dates';
import { Herd } from '@/models/herd';
import { finish } from '@/models/steps';

import { createDemoHerd } from './actions/demoHerd';
import { flawsOf } from './backup/flaws';
import { HISTORY_NAMES, linksOf } from './format/collections';

const IS_LONG_RUN = import.meta.env.MODE === 'long';
const KILLS = IS_LONG_RUN ? 200 : 26;
const ACTIONS = IS_LONG_RUN ? 10_000 : 1000;
/** It depends on the season. */
const DEMO_FLEECES = createDemoHerd({ herd: Herd.empty, today: currentDay(), now: '', createId: String })
  .fiberRecords.save.length;

/** Animals, condition entries, fiber records, farm name, animals sold and treatments before each of the killed process's actions. */
const STATES = [
  '0 0 0 null 0 0',
  '1 1 0 null 0 0',
  '1001 1 0 null 0 0',
  `1026 40 ${DEMO_FLEECES} null 0 0`,
  '1001 1 0 null 0 0',
  '1001 1 0 Fundo 0 0',
  `1026 40 ${DEMO_FLEECES} null 0 0`,
  '1001 1 0 Fundo 0 0',
  '2001 1 0 Fundo 0 0',
  '1001 1 0 Fundo 0 0',
  '1001 1 0 Fundo 0 500',
  '1001 1 0 Fundo 500 500',
  '1001 1 0 Fundo 0 500',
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
    // Imports, restores, changes to many and undos take longest, so their kills are spread wider.
    const target = run % STATES.length;
    const delay = (microseconds / 1000) * ([1, 5, 6, 7, 8, 9, 10, 11].includes(target) ? 15 : 1);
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
    const sold = herd.animals.filter(({ status, isDemo }) => status === 'Sold' && !isDemo).length;
    const counts = storedCounts(device).slice(0, 3);
    expect([STATES[begun], STATES[(begun + 1) % STATES.length]]).toContain(
      `${counts.join(' ')} ${settings.farmName} ${sold} ${storedCounts(device).at(-1)}`,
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
  for (const rolls of fc.sample(anyRolls, ACTIONS)) {
    if (rolls[1] % 30 === 0) app = await app.device.sql.closeAsync().then(() => launch(app.device.root));
    const { name, kind } = await actAtRandom(app.book, rolls);
    outcomes.add(`${name} ${kind}`);

    const { herd } = app.book.state;
    const stored = storedRecords(app.device);
    expect([...herd.animals].sort((x, y) => (x.id < y.id ? -1 : 1))).toEqual(stored.animals);
    expectSoundHerd(stored.animals, currentDay());
    const records = [...stored.conditionEntries, ...stored.fiberRecords];
    expect(records.filter((record) => !herd.get(record.animalId))).toEqual([]);
    expect(finish(flawsOf(stored))).toEqual([]);
    expect(
      stored.matings.filter(
        ({ damId, sireId }) => herd.get(damId).sex !== 'F' || herd.get(sireId)?.sex === 'F',
      ),
    ).toEqual([]);

    const literal = enumeratePaths(stored.animals);
    const ids = stored.animals.map(({ id }) => id);
    const figures = herd.pedigree.sixGenerations(ids);
    expect(ids.filter((id, index) => Math.abs(figures[index] - literal.inbreeding(id)) > 1e-12)).toEqual([]);
    const target = herd.animals[rolls[1] % herd.animals.length];
    if (target) {
      for (const name of HISTORY_NAMES) {
        const naming = stored[name].filter((record) =>
          linksOf(name).some(([field]) => record[field] === target.id),
        );
        expect(new Set(await recordsFor(app.book, name, target.id))).toEqual(new Set(naming));
      }
    }
  }
  const expected = [
    'group done',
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
