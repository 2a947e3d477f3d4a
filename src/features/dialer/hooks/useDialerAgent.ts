import {useDocument} from '@core/data';
import {useSession} from '@core/session';
import type {DialerAgent} from '@domain';

/** The signed-in user's part in a dialer session, or null if they are in none. */
export function useDialerAgent(): DialerAgent | null {
  return useDocument('dialerAgents', useSession().userId).data ?? null;
}
