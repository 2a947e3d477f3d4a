import type {AppFeature} from '@core/registry';

import {DashboardHome} from './components/DashboardHome';
import {QueueAlertNotifier} from './components/QueueAlertNotifier';
import {AgentDetailScreen} from './screens/AgentDetailScreen';
import {QueueDetailScreen} from './screens/QueueDetailScreen';
import {TeamStatusScreen} from './screens/TeamStatusScreen';

export type DashboardRoutes = {
  QueueDetail: {queueId: string};
  AgentDetail: {userId: string};
  TeamStatus: {queueId?: string};
};

export const dashboardFeature: AppFeature<DashboardRoutes> = {
  screens: {
    QueueDetail: {component: QueueDetailScreen, access: 'supervisor'},
    AgentDetail: {component: AgentDetailScreen, access: 'supervisor'},
    TeamStatus: {component: TeamStatusScreen, access: 'supervisor'},
  },
  slots: {background: QueueAlertNotifier},
  homeOverride: DashboardHome,
};
