import {useCommandQuery} from '@core/data';

/** Prefetches the workspace picker. The response also sets the clock offset after a cold start. */
export function AuthBackground() {
  useCommandQuery('listMemberships', {});
  return null;
}
