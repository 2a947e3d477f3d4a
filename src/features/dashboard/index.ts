import type {AppFeature} from '@core/registry';

export type DashboardRoutes = {
  QueueDetail: {queueId: string};
  AgentDetail: {userId: string};
};

export const dashboardFeature: AppFeature<DashboardRoutes> = {};
