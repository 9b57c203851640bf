import { lotsAndMarks } from './lotsAndMarks.js';
import { tokenUse } from './tokenUse.js';

// A released migration is never edited: add the next one.
// SQLite runs them outside a transaction, so each step must be safe to repeat after a kill.
export const migrations = {
  '001-accounts-and-records': {
    async up({ schema }) {
      const required = (column) => column.notNull();
      const primary = (column) => column.primaryKey();
      const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

      await schema.createTable('users').ifNotExists()
        .addColumn('id', 'text', primary)
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('display_name', 'text', required)
        .addColumn('password_hash', 'text', required)
        .addColumn('last_sequence', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();

      await schema.createTable('tokens').ifNotExists()
        .addColumn('hash', 'text', primary)
        .addColumn('user_id', 'text', owner)
        .execute();

      // The body is JSON in a text column: PostgreSQL's jsonb refuses NUL and half surrogates.
      await schema.createTable('records').ifNotExists()
        .addColumn('user_id', 'text', owner)
        .addColumn('kind', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('updated_at', 'bigint', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('body', 'text', required)
        .addPrimaryKeyConstraint('records_key', ['user_id', 'kind', 'id'])
        .execute();
      await schema.createIndex('records_in_sequence').ifNotExists().on('records')
        .columns(['user_id', 'sequence'])
        .execute();

      await schema.createTable('settings').ifNotExists()
        .addColumn('name', 'text', primary)
        .addColumn('value', 'text', required)
        .execute();
    },
  },
  '002-token-use': tokenUse,
  '003-lots-and-marks': lotsAndMarks,
};
