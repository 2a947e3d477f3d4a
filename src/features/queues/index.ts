import type {AppFeature} from '@core/registry';
import {TARGET_STYLES} from '@features/routeTargets';

import {QueueEditorScreen} from './screens/QueueEditorScreen';
import {QueuesScreen} from './screens/QueuesScreen';

export {MemberSkillsSheet} from './components/MemberSkillsSheet';

export type QueuesRoutes = {Queues: undefined; QueueEditor: {queueId?: string}};

export const queuesFeature: AppFeature<QueuesRoutes> = {
  screens: {
    Queues: {
      component: QueuesScreen,
      access: 'admin',
      settingsRow: {section: 'callHandling', labelKey: 'queues.title', ...TARGET_STYLES.queue},
    },
    QueueEditor: {component: QueueEditorScreen, access: 'admin', presentation: 'modal'},
  },
};
