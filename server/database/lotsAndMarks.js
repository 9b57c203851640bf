import { sql } from 'kysely';

/** Adds the pieces of lots' long texts, the marks that show a rollback, and what each account has stored. */
export const lotsAndMarks = {
  async up(db) {
    const required = (column) => column.notNull();
    const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

    await db.schema.createTable('pieces').ifNotExists()
      .addColumn('user_id', 'text', owner)
      .addColumn('lot_id', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('pieces_key', ['user_id', 'lot_id', 'id'])
      .execute();

    await db.schema.createTable('marks').ifNotExists()
      .addColumn('user_id', 'text', owner)
      .addColumn('sequence', 'bigint', required)
      .addPrimaryKeyConstraint('marks_key', ['user_id', 'sequence'])
      .execute();

    const { columns } = (await db.introspection.getTables()).find(({ name }) => name === 'users');
    if (!columns.some(({ name }) => name === 'stored_bytes')) {
      await db.schema.alterTable('users')
        .addColumn('stored_bytes', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
    }
    await db.updateTable('users')
      .set({ stored_bytes: sql`(select coalesce(sum(bytes + 200), 0) from records where user_id = users.id)` })
      .execute();
  },
};
