import { describe, expect, test } from 'vitest';

import { anAnimal, female, inputOf, male, TODAY } from '@test/animals';

import { completeAnimal, stateOfMale } from './animalRules';
import { categoryOn, offeredCategories } from './category';
import { dayOf, monthsBetween, noonOf } from './dates';
import { FIBER_MEASURES } from './enums';
import { Herd } from './herd';
import { checkAnimal, NO_CONSTRAINTS } from './herdRules';
import { parseDecimal } from './numbers';
import { recordOf } from './recordOf';
import { checkConditionEntry, checkFiberRecord } from './recordRules';

const herd = Herd.of([
  male('S', null, null, { birthDate: '2018-03-15' }),
  female('D', null, null, { birthDate: '2020-02-29' }),
  male('C', 'S', 'D', { birthDate: '2022-01-10', name: 'Inti' }),
  male('G', 'C'),
  female('Ñ-1', 'unreadable'),
]);

const codes = (issues) =>
  Object.fromEntries(
    Object.entries(issues).flatMap(([field, issue]) => (issue ? [[field, issue.code]] : [])),
  );

function check(id, fields, constraints = NO_CONSTRAINTS) {
  const input = inputOf({ ...(herd.get(id) ?? anAnimal('NEW')), ...fields });
  return checkAnimal(id, input, { herd, today: TODAY }, constraints);
}

describe('an animal', () => {
  test.each([
    [{ earTag: '' }, { earTag: 'required' }],
    [{ earTag: 'ñ-1' }, { earTag: 'tagUsed' }],
    [{ earTag: 'N-1' }, {}],
    [{ earTag: '--' }, { earTag: 'tagOnlyHyphens' }],
    [{ birthDate: '2026' }, {}],
    [{ birthDate: '2026-07' }, { birthDate: 'futureDate' }],
    [{ birthDate: '2020-13' }, { birthDate: 'notADate' }],
    [{ birthDate: '2019', sireId: 'S' }, {}],
    [{ birthDate: '2019-02', sireId: 'S' }, { sireId: 'parentTooYoung' }],
    [{ birthDate: '2020', reproStatus: 'Bred', bredDate: '2020-01-01' }, {}],
    [{ birthWeightKg: 1.9 }, { birthWeightKg: 'outOfRange' }],
    [{ status: 'Dead', birthDate: '2020', leftDate: '2019-12-31' }, { leftDate: 'beforeBirth' }],
    [{ earTag: 'A 1' }, { earTag: 'tagCharacters' }],
    [{ earTag: 'A'.repeat(20) }, {}],
    [{ earTag: 'A'.repeat(21) }, { earTag: 'tooLong' }],
    [
      { breed: null, sex: null },
      { breed: 'required', sex: 'required' },
    ],
    [{ birthDate: TODAY }, {}],
    [{ birthDate: '2026-06-16' }, { birthDate: 'futureDate' }],
    [{ birthDate: '2021-02-29' }, { birthDate: 'notADate' }],
    [{ category: 'Wether' }, { category: 'onlyForSex' }],
    [{ reproStatus: 'ActiveSire' }, { reproStatus: 'onlyForSex' }],
    [{ sex: 'M', category: null, reproStatus: 'Lactating' }, { reproStatus: 'onlyForSex' }],
    [{ reproStatus: 'Bred', birthDate: '2020-01-01', bredDate: '2019-01-01' }, { bredDate: 'beforeBirth' }],
    [{ valueAmount: -1 }, { valueAmount: 'badAmount' }],
    [{ valueAmount: NaN }, { valueAmount: 'badAmount' }],
    [{ valueAmount: 0 }, {}],
    [
      { sireId: 'D', damId: 'S' },
      { sireId: 'parentSex', damId: 'parentSex' },
    ],
    [{ sireId: 'S', birthDate: '2019-03-15' }, {}],
    [{ sireId: 'S', birthDate: '2019-03-14' }, { sireId: 'parentTooYoung' }],
    [{ damId: 'D', birthDate: '2021-02-28' }, {}],
    [{ damId: 'D', birthDate: '2021-02-27' }, { damId: 'parentTooYoung' }],
    [{ sireId: 'nobody' }, { sireId: 'parentGone' }],
  ])('%j gives %j', (fields, expected) => {
    expect(codes(check('new', fields))).toEqual(expected);
  });

  test('cannot descend from itself', () => {
    expect(codes(check('S', { sireId: 'S' }))).toEqual({ sireId: 'parentLoop' });
    expect(codes(check('S', { sireId: 'G' }))).toEqual({ sireId: 'parentLoop' });
  });

  test('keeps its link to a record that is damaged', () => {
    expect(codes(check('Ñ-1', { name: 'Killa' }))).toEqual({});
  });

  test('is checked against its offspring and records when edited', () => {
    expect(check('S', { sex: 'F', category: null }).sex).toEqual({
      code: 'sexAgainstOffspring',
      role: 'sire',
      offspring: ['C – Inti'],
    });
    expect(check('D', { birthDate: '2021-06-01' }).birthDate.offspring).toEqual(['C – Inti']);
    const constraints = { ...NO_CONSTRAINTS, earliestRecord: '2020-11-01' };
    expect(check('D', { birthDate: '2020-12-01' }, constraints).birthDate.code).toBe('bornAfterRecords');
  });

  test.each([
    ['Sold', 'NotApplicable'],
    ['Dead', 'NotApplicable'],
    ['Active', 'ActiveSire'],
  ])('%s while an active sire is %s', (status, reproStatus) => {
    const input = inputOf(male('A', null, null, { status, reproStatus: 'ActiveSire' }));
    expect(stateOfMale(completeAnimal(input, {}, undefined, TODAY)).reproStatus).toBe(reproStatus);
  });

  test.each([
    ['2025-10-16', 'Cria'],
    ['2025-10-15', 'Tui'],
    ['2024-06-16', 'Tui'],
    ['2024-06-15', 'Adult Male'],
    [null, 'Adult Male'],
  ])('born %s is suggested as %s', (birthDate, category) => {
    expect(categoryOn(male('M', null, null, { birthDate }), TODAY)).toBe(category);
  });

  test.each([
    ['2026', ['Cria', 'Wether']],
    ['2025-07', ['Tui', 'Wether']],
    ['2025-06', ['Tui', 'Adult Male', 'Herdsire', 'Wether']],
    ['2023', ['Adult Male', 'Herdsire', 'Wether']],
  ])('born %s is offered only %j', (birthDate, categories) => {
    expect(offeredCategories(male('M', null, null, { birthDate }), TODAY)).toEqual(categories);
  });
});

test('fiber and condition records keep to their ranges and to the animal’s life', () => {
  const dam = herd.get('D');
  const fiber = { fleeceWeightKg: 10, micron: 10, sdMicron: null, comfortFactorPct: 0, stapleLengthMm: 90 };
  expect(codes(checkFiberRecord({ ...fiber, shearDate: TODAY }, dam, TODAY))).toEqual({});
  const blank = { ...recordOf(FIBER_MEASURES, () => null), shearDate: TODAY };
  expect(codes(checkFiberRecord(blank, dam, TODAY))).toEqual({ fleeceWeightKg: 'noMeasure' });
  const wrong = {
    ...fiber,
    fleeceWeightKg: 10.1,
    micron: 9.9,
    comfortFactorPct: NaN,
    shearDate: '2019-01-01',
  };
  expect(codes(checkFiberRecord(wrong, dam, TODAY))).toEqual({
    shearDate: 'beforeBirth',
    fleeceWeightKg: 'outOfRange',
    micron: 'outOfRange',
    comfortFactorPct: 'outOfRange',
  });
  expect(codes(checkConditionEntry({ date: '', score: 3.2 }, dam, TODAY))).toEqual({
    date: 'required',
    score: 'badScore',
  });
});

test.each([
  ['12,5', 12.5],
  [' 12.50 ', 12.5],
  [',5', 0.5],
  ['', null],
  ['1,200', NaN],
  ['-1', NaN],
  ['1e3', NaN],
  ['.', NaN],
])('the typed number "%s" is %s', (text, expected) => {
  expect(parseDecimal(text, 2)).toBe(expected);
});

test('a calendar day stays that day in Lima', () => {
  expect(new Date('2024-01-15').getDate()).toBe(14);
  expect(dayOf(noonOf('2024-01-15'))).toBe('2024-01-15');
  expect(monthsBetween('2024-01-15', '2024-02-14')).toBe(0);
  expect(monthsBetween('2024-01-15', '2024-02-15')).toBe(1);
});
