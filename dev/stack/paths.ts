import path from 'node:path';

import type {DevConfig} from '../devConfig';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Holds one stack's generated config, bundles and logs. */
export function getStackDirectory({basePort}: DevConfig): string {
  return path.join(PROJECT_ROOT, '.build', `stack-${basePort}`);
}
