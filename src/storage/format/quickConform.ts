import * as v from 'valibot';

import { memoize } from '@/models/memoize';

import { conform } from './schemas';

/** Only an entry that takes any text takes this. */
const ANY_TEXT = '\u0000';

/**
 * `conform` for many records of one strict object schema. They share most of their values, so each field's schema is
 * asked once about each. Whatever does not plainly fit goes through the whole schema.
 */
export function quickConform<Item>(
  schema: v.GenericSchema<unknown, Item>,
): (value: unknown) => Item | undefined {
  if (!('entries' in schema) || 'pipe' in schema) return (value) => conform(schema, value);
  const entries = schema.entries as Record<string, v.GenericSchema>;
  const fields = Object.keys(entries);
  const takesText = fields.map((field) => v.is(entries[field], ANY_TEXT));
  const takes = fields.map((field) =>
    memoize((value: unknown) => value !== undefined && v.is(entries[field], value)),
  );
  const lastTaken = fields.map((): unknown => NaN);
  return (value) => {
    const record = value as Record<string, unknown> | null | undefined;
    if (!record || Object.keys(record).length !== fields.length) return conform(schema, value);
    for (let i = 0; i < fields.length; i++) {
      const own = record[fields[i]];
      if (own === lastTaken[i] || (takesText[i] && typeof own === 'string')) continue;
      if (!takes[i](own)) return conform(schema, value);
      lastTaken[i] = own;
    }
    return value as Item;
  };
}
