import { expect, test } from 'vitest';

import { anAnimal, female, male } from '@test/animals';

import { Herd } from './herd';

const tags = (herd) => herd.animals.map((animal) => animal.earTag);

test('tags sort naturally and stay sorted through changes', () => {
  const herd = Herd.of(['A-10', 'b-1', 'A-2', '7', '007', '12'].map((tag) => anAnimal(tag)));
  expect(tags(herd)).toEqual(['007', '7', '12', 'A-2', 'A-10', 'b-1']);
  const changed = herd.changed([anAnimal('A-3'), { ...herd.get('7'), earTag: 'Z' }], ['12']);
  expect(tags(changed)).toEqual(['007', 'A-2', 'A-3', 'A-10', 'b-1', 'Z']);
  expect(changed.withTag('z').id).toBe('7');
});

test('a changed link updates every descendant, and other edits keep the cache', () => {
  const herd = Herd.of([
    male('A'),
    male('S', 'A'),
    female('M'),
    female('D', null, 'M'),
    female('X', 'S', 'D'),
  ]);
  expect(herd.pedigree.inbreedingOf('X').sixGenerations).toBe(0);
  const renamed = herd.changed([{ ...herd.get('M'), earTag: '0', name: 'Luna' }], []);
  expect(renamed.pedigree).toBe(herd.pedigree);
  const relinked = renamed.changed([female('M', 'A')], []);
  expect(relinked.pedigree.inbreedingOf('X').sixGenerations).toBe(0.0625);
});
