import type {Cache} from './Cache';

/** Drops every table, or deletes only one workspace's rows. Every table has a workspaceId column. */
export async function eraseCache(cache: Cache, workspaceId?: string): Promise<void> {
  const tables = await cache.queryRows<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await cache.executeTransaction(
    tables.map(({name}) =>
      workspaceId === undefined
        ? {sql: `DROP TABLE IF EXISTS "${name}"`}
        : {sql: `DELETE FROM "${name}" WHERE workspaceId = ?`, params: [workspaceId]},
    ),
  );
}
