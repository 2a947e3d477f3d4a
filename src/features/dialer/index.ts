import type {AppFeature} from '@core/registry';

import {CallPredictionBanner} from './components/CallPredictionBanner';
import {DialerBackground} from './components/DialerBackground';
import {DialerReturnBar} from './components/DialerReturnBar';
import {DialerLeadsScreen} from './screens/DialerLeadsScreen';
import {DialerPane} from './screens/DialerPane';
import {DialerSessionEditorScreen} from './screens/DialerSessionEditorScreen';
import {DialerSessionScreen} from './screens/DialerSessionScreen';
import {LeadListDetailScreen} from './screens/LeadListDetailScreen';
import {LeadListEditorScreen} from './screens/LeadListEditorScreen';

export type DialerRoutes = {
  DialerSession: {sessionId: string};
  DialerLeads: {sessionId: string};
  /** Without sessionId it creates a session, with leadListId preselected. */
  DialerSessionEditor: {sessionId?: string; leadListId?: string};
  LeadListDetail: {leadListId: string};
  /** Without leadListId it creates a list. tag is added to the selected tags. */
  LeadListEditor: {leadListId?: string; tag?: string};
};

export const dialerFeature: AppFeature<DialerRoutes> = {
  screens: {
    DialerSession: {component: DialerSessionScreen, access: 'agent'},
    DialerLeads: {component: DialerLeadsScreen, access: 'agent'},
    DialerSessionEditor: {
      component: DialerSessionEditorScreen,
      access: 'admin',
      presentation: 'modal',
    },
    LeadListDetail: {component: LeadListDetailScreen, access: 'admin'},
    LeadListEditor: {component: LeadListEditorScreen, access: 'admin', presentation: 'modal'},
  },
  tabSegments: [
    {
      tab: 'Calls',
      id: 'dialer',
      labelKey: 'dialer.title',
      minimumRole: 'agent',
      component: DialerPane,
    },
  ],
  slots: {
    background: DialerBackground,
    globalBanner: DialerReturnBar,
    callContext: CallPredictionBanner,
  },
};
