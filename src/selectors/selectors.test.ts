import { expect, test } from 'vitest';

import { anAnimal, female, male, TODAY } from '@test/animals';

import { Herd } from '@/models/herd';
import { finish } from '@/models/steps';

import { ancestorTree } from './ancestorTree';
import { datedNewestFirst } from './history';
import { search } from './search';
import { rankSires } from './sireRanking';

test.each([
  ['nusta', ['A-101']],
  ['ÑUS', ['A-101']],
  ['a101', ['A-101']],
  ['A-101 – Ñusta', ['A-101']],
  ['b-7', ['B-7', 'AB-7']],
  ['.*', []],
  ['chaska', ['H101']],
  ['q’ori', ['Q-1']],
  ['H-101', ['H101']],
  ['q1', ['Q1', 'Q-1']],
  ['q-1', ['Q-1', 'Q1']],
  ['  ', ['A-101', 'AB-7', 'B-7', 'H101', 'Q-1', 'Q1']],
])('searching %j finds %j', (query, tags) => {
  const { entries } = Herd.of([
    anAnimal('A-101', { name: 'Ñusta' }),
    anAnimal('B-7'),
    anAnimal('AB-7'),
    anAnimal('H101', { name: 'Ch’aska' }),
    anAnimal('Q-1', { name: "Q'ori" }),
    anAnimal('Q1'),
  ]);
  expect(search(entries, query).map(({ animal }) => animal.earTag)).toEqual(tags);
});

test('sires rank: usable, then too close, then unfit; own breed, herdsires and known parents first', () => {
  const herd = Herd.of([
    male('FATHER', null, null, { category: 'Herdsire' }),
    male('OLD', null, null, { status: 'Dead' }),
    male('PAPER', null, null, { isAncestorOnly: true }),
    ...[female('GD'), female('GD2'), female('D', 'FATHER', 'GD')],
    ...[male('FULL', 'FATHER', 'GD'), male('HALF', 'FATHER', 'GD2'), male('STRANGER', 'OLD', 'GD2')],
    ...[male('BLANK'), male('BOUGHT', null, null, { maleStatus: 'ActiveSire' })],
    male('A-SURI', 'OLD', 'GD2', { breed: 'Suri', category: 'Herdsire' }),
    ...[male('SON', 'OLD', 'D', { category: 'Tui' }), male('WETHER', null, null, { category: 'Wether' })],
  ]);
  expect(
    finish(rankSires(herd, herd.get('D'), TODAY)).map(
      (sire) => `${sire.animal.earTag} ${sire.unfitness ?? sire.group}`,
    ),
  ).toEqual([
    ...['BOUGHT fit', 'STRANGER fit', 'BLANK fit', 'A-SURI otherBreed'],
    ...['HALF tooClose', 'FATHER tooClose', 'FULL tooClose'],
    ...['OLD Dead', 'WETHER Wether', 'SON tooYoung'],
  ]);
});

test('a tree has the asked depth, sire above dam, with repeated ancestors marked', () => {
  const herd = Herd.of([
    male('TOP'),
    male('A', 'TOP'),
    male('S', 'A'),
    female('D', 'A'),
    female('X', 'S', 'D'),
  ]);
  const show = ({ animal, isRepeated, parents }) => [
    `${animal?.earTag ?? '?'}${isRepeated ? '*' : ''}`,
    ...parents.flatMap(show),
  ];
  expect(ancestorTree(herd, herd.get('X'), 2).parents.flatMap(show)).toEqual([
    'S',
    'A*',
    '?',
    'D',
    'A*',
    '?',
  ]);
});

test('the latest score is by date, then by when it was saved', () => {
  const conditionEntries = ['2025-02-01', '2025-02-01', '2025-01-01'].map((date, score) => ({ date, score }));
  expect(datedNewestFirst(conditionEntries, TODAY).map(({ score }) => score)).toEqual([1, 0, 2]);
});
