import { expect } from 'vitest';

import { Herd } from '@/models/herd';
import { checkAnimal } from '@/models/herdRules';
import { NO_HISTORY } from '@/models/historyRules';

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
    const issues = checkAnimal(animal.id, inputOf(animal), { herd, history: NO_HISTORY, today });
    faults.push(...Object.values(issues).filter(Boolean));
  }
  expect(faults).toEqual([]);
}
