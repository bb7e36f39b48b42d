import { expect, test } from 'vitest';

import { male, TODAY } from '@test/animals';
import { aMating } from '@test/bookActions';

import { sireState } from './sireState';

test.each([
  ['a mating this season', {}, '2026-02-01', 'ActiveSire'],
  ['one of years ago', {}, '2023-02-01', 'NotApplicable'],
  ['the same, but set by hand', { maleStatus: 'ActiveSire' }, '2023-02-01', 'ActiveSire'],
  ['a sold sire', { status: 'Sold' }, '2026-02-01', 'NotApplicable'],
  ['one gelded since', { category: 'Wether' }, '2026-02-01', 'NotApplicable'],
])('%s', (_, fields, date, status) => {
  expect(
    sireState(male('S', null, null, fields), [aMating('m', 'D', 'S', { date })], TODAY).reproStatus,
  ).toBe(status);
});
