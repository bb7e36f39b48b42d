import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anAnimal, female, male, tangledHerds } from '@test/animals';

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
  expect(herd.pedigree.ofPair('S', 'D').sixGenerations).toBe(0);
  const renamed = herd.changed([{ ...herd.get('M'), earTag: '0', name: 'Luna' }], []);
  expect(renamed.pedigree).toBe(herd.pedigree);
  const relinked = renamed.changed([female('M', 'A')], []);
  expect(relinked.pedigree.ofPair('S', 'D').sixGenerations).toBe(0.0625);
});

test('figures carried through additions and relinks equal those of a fresh start', () => {
  fc.assert(
    fc.property(tangledHerds(40), fc.array(fc.nat(), { maxLength: 6 }), (animals, cuts) => {
      const figures = (herd) => herd.animals.map(({ sireId, damId }) => herd.pedigree.ofPair(sireId, damId));
      const unlinked = cuts.map((cut) => ({ ...animals[cut % animals.length], sireId: null }));
      let herd = Herd.of(animals.slice(0, animals.length >> 1));
      for (const saved of [
        animals.slice(animals.length >> 1),
        ...unlinked.map((animal) => [animal]),
        animals,
      ]) {
        figures(herd);
        herd = herd.changed(saved, []);
        const fresh = figures(Herd.of(herd.animals));
        figures(herd).forEach(({ sixGenerations, allGenerations }, index) => {
          expect(sixGenerations).toBeCloseTo(fresh[index].sixGenerations, 12);
          expect(allGenerations).toBeCloseTo(fresh[index].allGenerations, 12);
        });
      }
    }),
    { numRuns: 50 },
  );
});
