import type {AppFeature} from '@core/registry';

export type DialerRoutes = {
  DialerSession: {sessionId: string};
  DialerLeads: {sessionId: string};
  /** Without sessionId it creates a session, with leadListId preselected. */
  DialerSessionEditor: {sessionId?: string; leadListId?: string};
  LeadListDetail: {leadListId: string};
  /** Without leadListId it creates a list, with tag preselected. */
  LeadListEditor: {leadListId?: string; tag?: string};
};

export const dialerFeature: AppFeature<DialerRoutes> = {};
