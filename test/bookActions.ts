import { planImport } from '@/documents/import/plan';
import { importAnimals, importContextOf, saveAnimal } from '@/storage/animalActions';

import { anAnimal, inputOf } from './animals';

/** Saves a new animal whose id is its tag. */
export const add = (book, tag, fields = {}, score = null) =>
  saveAnimal(book, tag, inputOf(anAnimal(tag, fields)), score);

export async function planOf(book, text) {
  return (await book.act(async (turn) => planImport(Buffer.from(text), 'utf-8', importContextOf(turn)))).plan;
}

export const importText = async (book, text) => importAnimals(book, await planOf(book, text));

export const csvOf = (prefix, count) =>
  ['ear_tag,breed,sex', ...Array.from({ length: count }, (_, i) => `${prefix}-${i},Suri,F`)].join('\n');

export const aFiberRecord = (id, animalId, fields = {}) => ({
  id,
  animalId,
  shearDate: '2025-11-15',
  fleeceWeightKg: 2.4,
  micron: 19.5,
  sdMicron: null,
  comfortFactorPct: null,
  stapleLengthMm: null,
  ...fields,
});
