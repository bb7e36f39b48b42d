import { createIndexSql, createTableSql } from '../tableSql';
import { withFields, type Migration } from './migration';

export const format2: Migration = {
  sql: [
    ...['matings', 'planned_sires', 'book_status'].map(createTableSql),
    createIndexSql('matings', 'owner', 'damId'),
    createIndexSql('matings', 'sire', 'sireId'),
    createIndexSql('matings', 'cria', 'criaId'),
    createIndexSql('planned_sires', 'owner', 'damId'),
    createIndexSql('planned_sires', 'sire', 'sireId'),
  ],

  async upgradeRecords({ animals, conditionEntries }) {
    const rows = await animals.list();
    await animals.save(withFields(rows, { birthWeightKg: null, leftDate: null, isAncestorOnly: false }));
    // Only the demo's entries are rewritten, so that a damaged page of the others can't stop the upgrade.
    const demoIds = rows.filter(({ json }) => json.includes('"isDemo":true')).map(({ id }) => id);
    if (demoIds.length > 0) {
      await conditionEntries.save(withFields(await conditionEntries.list(demoIds), { isDemo: true }));
    }
  },

  upgradeSettings: (settings) => ({ ...settings, contactLine: null, fleeceUnit: 'kg', lastBackupAt: null }),
};
