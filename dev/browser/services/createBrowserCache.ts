import initSqlJs, {type Database} from 'sql.js';

import type {Cache} from '@core/cache';
import {SqlJsCache} from '@dev/testing/app/fakes/SqlJsCache';

/** Served by Metro's asset endpoint. */
const WASM_URL = '/assets/node_modules/sql.js/dist/sql-wasm-browser.wasm';
const STORAGE_NAME = 'dialtide';
const DATABASE_KEY = '/cache.db';

/** Keeps the database file in Cache Storage, so that it survives a reload. */
export function createBrowserCache(): Cache {
  return new SqlJsCache(loadDatabase, saveDatabase);
}

async function loadDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({locateFile: () => WASM_URL});
  const savedFile = await caches.match(DATABASE_KEY, {cacheName: STORAGE_NAME});
  return new sqlJs.Database(savedFile && new Uint8Array(await savedFile.arrayBuffer()));
}

async function saveDatabase(database: Database): Promise<void> {
  await navigator.locks.request(DATABASE_KEY, async () => {
    const storage = await caches.open(STORAGE_NAME);
    await storage.put(DATABASE_KEY, new Response(new Uint8Array(database.export())));
  });
}
