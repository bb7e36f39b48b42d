import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anAnimal } from '@test/animals';

import { Herd } from '@/models/herd';

import { matchTag, search } from './search';

const TAGS = ['A-1', 'B-2', 'C-3', 'D-4', 'E-5'];

test('after any changes, a former tag finds its animals only while no other wears it', () => {
  const step = fc.tuple(fc.nat(3), fc.option(fc.constantFrom(...TAGS)));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      let herd = Herd.empty;
      const worn = new Map();
      for (const [number, tag] of steps) {
        const id = `id${number}`;
        if (tag && herd.withTag(tag)) continue;
        if (tag) worn.set(id, [...(worn.get(id) ?? []).filter((other) => other !== tag), tag]);
        else worn.delete(id);
        const formerTags = worn.get(id)?.slice(0, -1).join(' ') || null;
        herd = tag ? herd.changed([anAnimal(tag, { id, formerTags })], []) : herd.changed([], [id]);

        for (const typed of TAGS) {
          const holders = [...worn].filter(([, tags]) => tags.includes(typed));
          const wearers = holders.filter(([, tags]) => tags.at(-1) === typed);
          const expected = (wearers.length > 0 ? wearers : holders).map(([each]) => each).sort();
          const sole = expected.length === 1 ? expected[0] : undefined;
          expect(
            search(herd.entries, typed)
              .map(({ animal }) => animal.id)
              .sort(),
          ).toEqual(expected);
          expect([matchTag(herd.entries, typed).animal?.id, herd.knownAs(typed)?.id]).toEqual([sole, sole]);
        }
      }
    }),
  );
});
