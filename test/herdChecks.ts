import { expect } from 'vitest';

import { checkEarTag } from '@/models/earTag';
import { Herd } from '@/models/herd';
import { checkAnimal, NO_CONSTRAINTS } from '@/models/herdRules';

import { inputOf } from './animals';

/** No duplicate tag, dangling link or loop, and nothing that the form would refuse. */
export function expectSoundHerd(animals, today) {
  const herd = Herd.of(animals);
  const byId = new Map(animals.map((animal) => [animal.id, animal]));
  const faults = [];
  if (new Set(animals.map((animal) => animal.earTag.toLowerCase())).size !== animals.length)
    faults.push('tags');
  for (const animal of animals) {
    const ancestors = new Set([animal.sireId, animal.damId]);
    for (const id of ancestors) {
      if (byId.has(id)) ancestors.add(byId.get(id).sireId).add(byId.get(id).damId);
      else if (id !== null) faults.push(`dangling link above ${animal.earTag}`);
    }
    if (ancestors.has(animal.id)) faults.push(`loop at ${animal.earTag}`);
    // As a new animal, since an edit is let off the issues that it already had.
    const issues = checkAnimal(
      'new',
      { ...inputOf(animal), earTag: 'NEW-0' },
      { herd, today },
      NO_CONSTRAINTS,
    );
    issues.earTag = checkEarTag(animal.earTag);
    faults.push(...Object.values(issues).filter(Boolean));
  }
  expect(faults).toEqual([]);
}
