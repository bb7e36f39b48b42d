import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anAnimal } from '@test/animals';

import { quickConform } from './quickConform';
import { ANIMAL_SCHEMA, conform } from './schemas';

test('it gives what the whole schema gives, whatever came before', () => {
  const field = fc.constantFrom(...Object.keys(anAnimal('A')), 'garbled');
  const value = fc.constantFrom(
    undefined,
    null,
    '',
    'Suri',
    'Sold',
    '2026',
    '2026-02-28',
    '2026-02-30',
    3,
    true,
    {},
  );
  const record = fc
    .array(fc.tuple(field, value), { maxLength: 2 })
    .map((edits) => JSON.parse(JSON.stringify({ ...anAnimal('A'), ...Object.fromEntries(edits) })));
  fc.assert(
    fc.property(fc.array(fc.oneof(record, record, value)), (records) => {
      expect(records.map(quickConform(ANIMAL_SCHEMA))).toEqual(
        records.map((each) => conform(ANIMAL_SCHEMA, each)),
      );
    }),
  );
});
