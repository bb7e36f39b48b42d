import { createIndexSql, createTableSql } from '../tableSql';
import type { Migration } from './migration';

export const format1: Migration = {
  sql: [
    ...['animals', 'condition_entries', 'fiber_records'].map(createTableSql),
    createIndexSql('condition_entries', 'owner', 'animalId'),
    createIndexSql('fiber_records', 'owner', 'animalId'),
  ],
};
