import { expect, test } from 'vitest';

import { anAnimal, female, male } from '@test/animals';

import { Herd } from '@/models/herd';

import { ancestorTree } from './ancestorTree';
import { conditionNewestFirst } from './history';
import { search } from './search';
import { rankSires } from './sireRanking';

test.each([
  ['nusta', ['A-101']],
  ['ÑUS', ['A-101']],
  ['a101', ['A-101']],
  ['A-101 – Ñusta', ['A-101']],
  ['b-7', ['B-7', 'AB-7']],
  ['.*', []],
  ['  ', ['A-101', 'AB-7', 'B-7']],
])('searching %j finds %j', (query, tags) => {
  const { entries } = Herd.of([anAnimal('A-101', { name: 'Ñusta' }), anAnimal('B-7'), anAnimal('AB-7')]);
  expect(search(entries, query).map(({ animal }) => animal.earTag)).toEqual(tags);
});

test('sires rank by group and then by figure, so that a blank pedigree never wins', () => {
  const herd = Herd.of([
    male('GS', null, null, { status: 'Dead' }),
    male('OTHER'),
    ...[female('GD'), female('GD2'), female('D', 'GS', 'GD')],
    ...[male('FULL', 'GS', 'GD'), male('HALF', 'GS', 'GD2'), male('STRANGER', 'OTHER', 'GD2')],
    ...[male('SON', 'OTHER', 'D', { category: 'Tui' }), male('WETHER', null, null, { category: 'Wether' })],
  ]);
  expect(
    rankSires(herd, 'D').map((sire) => [sire.animal.earTag, sire.unfitness ?? sire.group, sire.rank]),
  ).toEqual([
    ['STRANGER', 'documented', 0],
    ['HALF', 'documented', 1250],
    ['FULL', 'documented', 2500],
    ['OTHER', 'undocumented', 0],
    ['WETHER', 'Wether', 0],
    ['GS', 'Dead', 2500],
    ['SON', 'tooYoung', 2500],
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
  expect(conditionNewestFirst({ conditionEntries }).map(({ score }) => score)).toEqual([1, 0, 2]);
});
