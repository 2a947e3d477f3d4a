import {DEFAULT_DIALER_SETTINGS, type DialerSettings} from '@domain';

import {test as baseTest} from './adminTest';

interface DialerFixtures {
  /** Creates the session "january" on a list of the contacts with the tag "lead". */
  createSession(settings: Partial<DialerSettings>, name?: string): Promise<void>;
}

export const test = baseTest.extend<DialerFixtures>({
  createSession: ({admin, runCommand}, provide) =>
    provide(async (settings, name = 'January leads') => {
      const fields = {name, tags: ['lead'], contactIds: []};
      await runCommand(admin, 'saveLeadList', {leadListId: 'leads', fields});
      await runCommand(admin, 'createDialerSession', {
        sessionId: 'january',
        leadListId: 'leads',
        settings: {...DEFAULT_DIALER_SETTINGS, ...settings},
      });
    }),
});
