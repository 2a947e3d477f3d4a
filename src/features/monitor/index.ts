import type {AppFeature} from '@core/registry';

import {MonitorReturnBar} from './components/MonitorReturnBar';
import {SupervisorNotices} from './components/SupervisorNotices';
import {LivePane} from './screens/LivePane';

export {useLiveCalls} from './hooks/useLiveCalls';

export type MonitorRoutes = {};

export const monitorFeature: AppFeature<MonitorRoutes> = {
  tabSegments: [
    {
      tab: 'Calls',
      id: 'live',
      labelKey: 'monitor.title',
      minimumRole: 'supervisor',
      component: LivePane,
    },
  ],
  slots: {globalBanner: MonitorReturnBar, callContext: SupervisorNotices},
};
