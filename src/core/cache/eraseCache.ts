import type {Cache} from './Cache';

/** Drops every table. */
export async function eraseCache(cache: Cache): Promise<void> {
  const tables = await cache.queryRows<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await cache.executeTransaction(tables.map(({name}) => ({sql: `DROP TABLE IF EXISTS "${name}"`})));
}
