import type {AppFeature} from '@core/registry';

import {OwnQueuesSection} from './components/OwnQueuesSection';
import {QueuePane} from './screens/QueuePane';

export {QueueEntryRow} from './components/QueueEntryRow';
export {WaitBadge} from './components/WaitBadge';
export {useQueueEntries} from './hooks/useQueueEntries';

export type QueueBoardRoutes = {};

export const queueBoardFeature: AppFeature<QueueBoardRoutes> = {
  tabSegments: [
    {
      tab: 'Calls',
      id: 'queue',
      labelKey: 'queueBoard.segment',
      minimumRole: 'agent',
      component: QueuePane,
    },
  ],
  slots: {homeSection: OwnQueuesSection},
};
