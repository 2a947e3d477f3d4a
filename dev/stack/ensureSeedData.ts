import type {DevConfig} from '../devConfig';
import {postJson} from './postJson';

/** Resolves once the stack holds the seed data. Only the first call writes it. */
export async function ensureSeedData(config: DevConfig): Promise<void> {
  await postJson(config.urls.seed, {});
}
