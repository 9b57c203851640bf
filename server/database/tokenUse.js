/** Adds when each token was last used. Those that exist count from the upgrade. */
export const tokenUse = {
  async up(db) {
    const { columns } = (await db.introspection.getTables()).find(({ name }) => name === 'tokens');
    if (columns.some(({ name }) => name === 'last_used_at')) return;
    await db.schema.alterTable('tokens')
      .addColumn('last_used_at', 'bigint', (column) => column.notNull().defaultTo(Date.now()))
      .execute();
  },
};
