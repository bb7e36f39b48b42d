import { describe, expect, test } from 'vitest';

import { anAnimal, female, male, TODAY } from '@test/animals';
import { aFiberRecord, aMating } from '@test/bookActions';
import { english } from '@test/importing';

import { createLocale } from '@/i18n/locale';
import { describeAgainstHerd, describeEvidence } from '@/i18n/passedOnNotes';
import { cropOfLimits, cropOfPairs } from '@/models/breedingValues/expectedCrop';
import { groupBy } from '@/models/groups';
import { Herd } from '@/models/herd';
import { finish } from '@/models/steps';

import { knownPassedOn, workOutPassedOn } from './breedingValues';
import { coarsestDams, damsToReview } from './damsToReview';

/** Unrelated dams with one test each: F0 has 20 µm, and each next one has 0.2 more. */
function bookOf(tested, others = [], step = 0.2) {
  const dams = Array.from({ length: tested }, (_, i) => anAnimal(`F${i}`));
  const records = dams.map(({ id }, i) =>
    aFiberRecord(id, id, { micron: 20 + i * step, fleeceWeightKg: null }),
  );
  const fiber = groupBy(records, ({ animalId }) => animalId);
  return { herd: Herd.of([...dams, ...others]), fiber, matings: new Map(), today: TODAY };
}
const figuresOf = (book) => finish(workOutPassedOn(book));
const edited = (book, id, fields) => ({
  ...book,
  herd: book.herd.changed([{ ...book.herd.get(id), ...fields }], []),
});

test('an animal passes on half its value, and has a figure only with a test of its own or of close kin', () => {
  const book = bookOf(21, [male('S'), female('C', 'S', 'F10'), female('G', null, 'C')]);
  const passedOn = figuresOf(book);
  expect(['F0', 'C', 'S', 'G'].map((id) => passedOn.of(book.herd.get(id)))).toEqual([
    { micron: expect.closeTo(-0.35, 3), fleeceWeightKg: null },
    { micron: expect.closeTo(0, 3), fleeceWeightKg: null },
    null,
    null,
  ]);
  const evidence = (id) => describeEvidence(passedOn.evidenceOf(book.herd.get(id)), english.t);
  expect([evidence('F0'), evidence('C')]).toEqual(['From 1 test of its own', 'From its dam']);
});

test('under 20 tested animals none has a figure, and demo animals do not make up the number', () => {
  const book = bookOf(20);
  expect(figuresOf(book).hasFigures).toBe(true);
  const mixed = edited(book, 'F3', { isDemo: true });
  expect([figuresOf(mixed).hasFigures, figuresOf(mixed).of(book.herd.get('F0'))]).toEqual([false, null]);
});

test('the only animal of its breed has no figure, and the trait that lacks tests is named', () => {
  const book = edited(bookOf(21), 'F0', { breed: 'Suri' });
  expect(figuresOf(book).of(book.herd.get('F0'))).toBeNull();
  expect(figuresOf(book).lacking).toEqual(['fleeceWeightKg']);
});

test('a sale shifts the mean without solving again, and a new parent does not keep the old figures', () => {
  const book = bookOf(21);
  const stepsFor = (state) => [...workOutPassedOn(state)].length;
  const cold = stepsFor(book);
  const sold = edited(book, 'F0', { status: 'Sold' });
  expect(knownPassedOn(sold)).toBeUndefined();
  expect(stepsFor(sold)).toBeLessThan(cold / 3);
  expect(knownPassedOn(sold).inTrait(book.herd.get('F10'), 'micron')).toBeCloseTo(-0.0175, 3);
  const linked = edited(sold, 'F10', { damId: 'F20' });
  expect(figuresOf(linked).inTrait(book.herd.get('F10'), 'micron')).toBeGreaterThan(0.05);
});

test.each([
  [
    { micron: -0.76, fleeceWeightKg: -0.051 },
    'kg',
    'en',
    "Crias 0.8 µm finer and 0.05 kg lighter than the herd's",
  ],
  [{ micron: 0.04, fleeceWeightKg: 0.1 }, 'lb', 'en', "Crias no finer and 0.22 lb heavier than the herd's"],
  [{ micron: 0.3, fleeceWeightKg: null }, 'kg', 'es', 'Crías 0.3 µm más gruesas que las del rebaño'],
])('%j in %s reads in %s', (figure, unit, language, words) => {
  expect(describeAgainstHerd(figure, unit, createLocale(language)).replaceAll('\u00a0', ' ')).toBe(words);
});

test('a crop is the mean of its pairs’ sums, and follows the sires’ limits', () => {
  const passedOn = { inTrait: (animal, trait) => (trait === 'micron' ? animal.figure : null) };
  const [dam, unknown, fine, coarse] = [0.2, null, -1, 1].map((figure) => ({ figure }));
  const pairs = [fine, fine, coarse, unknown].map((sire) => ({ dam, sire }));
  expect(cropOfPairs(pairs, passedOn)).toMatchObject({
    figure: { micron: expect.closeTo(0.2 - 1 / 3) },
    pairs: 3,
  });
  const withLimits = (...limits) =>
    cropOfLimits(
      [{ dams: Array(4).fill(dam), sires: [fine, coarse] }],
      [fine, coarse].map((animal, i) => ({ animal, limit: limits[i] })),
      passedOn,
    ).figure?.micron;
  expect([withLimits(2, 2), withLimits(3, 1), withLimits(99, 0), withLimits(0, 0)]).toEqual([
    ...[0.2, -0.3, -0.8].map((micron) => expect.closeTo(micron)),
    undefined,
  ]);
});

describe('dams to review', () => {
  test('the coarsest tenth are named, and none where all show as equal', () => {
    const named = (book) => [...damsToReview(book, coarsestDams(book.herd, figuresOf(book), TODAY))];
    expect(named(bookOf(29))).toEqual([
      ['F27', ['coarse']],
      ['F28', ['coarse']],
    ]);
    for (const step of [0, 0.01]) expect(named(bookOf(29, [], step))).toEqual([]);
  });

  const births = [
    female('K'),
    ...['2025-02-01', '2026-02-01'].map((birthDate) => female(birthDate, null, 'K', { birthDate })),
  ];
  const cria = (birthDate) => [female('C', null, 'D', { birthDate, status: 'Dead', leftDate: TODAY })];
  const mated = (date, result, resultDate) => [aMating('m', 'D', null, { date, result, resultDate })];
  test.each([
    ['an adult of three years', {}, births, [], ['noCria']],
    ['one with no dates', { birthDate: null }, births, [], undefined],
    ['the same with an old cria', { birthDate: null }, [...births, ...cria('2022')], [], ['noCria']],
    ['one who was a tui then', { birthDate: '2021-06-16' }, births, [], undefined],
    ['one bought since', { arrivalDate: '2023-06-16' }, births, [], undefined],
    ['a book with one season of births', {}, births.slice(0, 2), [], undefined],
    ['an older cria', {}, [...births, ...cria('2024-06-15')], [], ['noCria']],
    ['a cria that may be recent', {}, [...births, ...cria('2024')], [], undefined],
    ['a pregnant one', {}, births, mated('2026-02-01', 'pregnant', '2026-03-01'), undefined],
    ['a birth with no cria registered', {}, births, mated('2023-09-01', 'born', '2024-08-01'), undefined],
    ['an old one', { birthDate: '2015-06-14' }, births, [], ['noCria', 'old']],
    ['a sold one', { status: 'Sold' }, births, [], undefined],
  ])('%s', (_, fields, others, matings, reasons) => {
    const herd = Herd.of([anAnimal('D', { birthDate: '2021-06-15', ...fields }), ...others]);
    const book = { herd, matings: new Map([['D', matings]]), today: TODAY };
    expect(damsToReview(book).get('D')).toEqual(reasons);
  });
});
