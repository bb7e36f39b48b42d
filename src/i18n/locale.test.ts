import { expect, test } from 'vitest';

import { createLocale } from './locale';
import { describeCompleteness } from './pedigreeNotes';

test.each([
  ['es-PE', 'es'],
  ['qu-BO', 'es'],
  ['quz-PE', 'es'],
  ['ay', 'es'],
  ['es-419', 'es'],
  ['pt-BR', 'en'],
  ['et-EE', 'en'],
])('a %s phone reads %s', (tag, language) => {
  expect(createLocale(tag).language).toBe(language);
});

test('dates and numbers follow the phone’s region', () => {
  const { format: peru } = createLocale('qu-PE');
  const { format: bolivia } = createLocale('es-BO');
  expect(peru.day('2024-01-15')).toMatch(/^15 ene\.? 2024$/);
  expect(createLocale('en-US').format.day('2024-01-15')).toBe('Jan 15, 2024');
  expect([peru.percent(0.03125), bolivia.percent(0.25), bolivia.number(3.5)]).toEqual([
    '3.13%',
    '25,00%',
    '3,5',
  ]);
  expect(peru.money(1200.5, 'PEN')).toMatch(/^S\/\s1,200\.50$/);
  expect(bolivia.money(1200.5, 'CLP')).toContain('1.200,50');
});

test('the phone’s own region and decimal mark win over its language’s', () => {
  expect(createLocale('es-US', { regionCode: 'BO' }).format.number(3.5)).toBe('3,5');
  const { format } = createLocale('es-PE', { regionCode: 'PE', decimalSeparator: ',' });
  expect([format.number(3.5), format.money(1200.5, 'PEN').slice(3)]).toEqual(['3,5', '1.200,50']);
});

test('an approximate birth shows as entered, with an age from the middle of its range', () => {
  const { format, ageOf } = createLocale('en-US');
  expect(['2016', '2016-03'].map(format.birth)).toEqual(['2016', 'Mar 2016']);
  expect(['2016', '2027'].map((birthDate) => ageOf({ birthDate }, '2027-01-06'))).toEqual([
    'about 10 years',
    'under 1 month',
  ]);
});

test('age is in months until two years', () => {
  const { ageOf } = createLocale('en-US');
  const ages = ['2026-05-15', '2024-06-16', '2024-06-15'].map((birthDate) =>
    ageOf({ birthDate }, '2026-06-15'),
  );
  expect(ages).toEqual(['1 month', '23 months', '2 years']);
});

test.each([
  [3, [], '3 whole generations are known.'],
  [0, ['sire', 'dam'], 'No parents known: it may be higher.'],
  [0, ['dam'], 'No dam known: it may be higher.'],
  [1, [], 'Sire and dam are known.\nGrandparents missing: it may be higher.'],
])('completeness %s, %s', (generations, unknownParents, text) => {
  expect(describeCompleteness({ generations, unknownParents }, createLocale('en').t)).toBe(text);
});
