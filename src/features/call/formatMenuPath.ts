import {compact} from 'es-toolkit';

import type {Call} from '@domain';

/** "Main menu › 3 Billing menu › 1 Billing": each digit precedes its target. */
export function formatMenuPath({menuPath, visits}: Pick<Call, 'menuPath' | 'visits'>): string {
  const steps = menuPath.map(({digit}, index) =>
    compact([digit, menuPath[index + 1]?.nodeName ?? visits[0]?.queueName]).join(' '),
  );
  return compact([menuPath[0]?.nodeName, ...steps]).join(' › ');
}
