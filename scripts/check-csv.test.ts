import { execFileSync } from 'node:child_process';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { csvOf } from '@test/bookActions';
import { freshFolder } from '@test/folderDevice';

const file = join(freshFolder(), 'herd.csv');

function checkCsv(...options) {
  const command = ['--max-old-space-size=256', '--import=tsx', 'scripts/check-csv.ts', file, ...options];
  return JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
}

test('prints the animals, their coefficients and the problems', () => {
  writeFileSync(file, 'Arete;Raza;Sexo;Padre;Madre\nX;Suri;H;S;Ñ\nS;Suri;M\nÑ;Suri;H;S\nL;Llama;M', 'latin1');
  expect(checkCsv().refusal).toContain('UTF-8');
  expect(checkCsv('--encoding', 'windows-1252')).toMatchObject({
    refusal: null,
    added: 3,
    skipped: 1,
    problems: [{ row: 5, level: 'error', field: 'breed', message: expect.stringContaining('Llama') }],
    animals: [
      { earTag: 'X', name: null, sireTag: 'S', damTag: 'Ñ', inbreeding: 0.25, inbreedingAll: 0.25 },
      {},
      {},
    ],
  });
});

test('refuses 50,000 rows and 100 MB within a small heap', () => {
  writeFileSync(file, csvOf('A', 50_000));
  expect(checkCsv().refusal).toContain('5,000 rows');
  truncateSync(file, 11e6);
  expect(checkCsv().refusal).toContain('10 MB');
  truncateSync(file, 100e6);
  expect(checkCsv().refusal).toContain('60 MB');
});
