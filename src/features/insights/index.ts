import type {AppFeature} from '@core/registry';
import type {KpiScope, KpiSelection, ReportRange} from '@domain';

import {HomeFigures} from './components/HomeFigures';
import {InsightsTab} from './screens/InsightsTab';
import {KpiCallsScreen} from './screens/KpiCallsScreen';
import {KpiComparisonScreen} from './screens/KpiComparisonScreen';
import {StaffingScreen} from './screens/StaffingScreen';
import type {KpiDimension} from './services/kpiQueries';

export {TodayBreakdown} from './components/TodayBreakdown';
export {TodayKpiCards, TodayKpiCardsSkeleton} from './components/TodayKpiCards';
export {useKpiBreakdown} from './hooks/useKpiBreakdown';
export {useTodayReport, useTodayRange, type KpiReport} from './hooks/useKpiReport';
export {useOpenKpiCalls} from './hooks/useOpenKpiCalls';

export type InsightsRoutes = {
  KpiCalls: {scope: KpiScope; range: ReportRange; selection: KpiSelection};
  KpiComparison: {dimension: KpiDimension};
  Staffing: undefined;
};

export const insightsFeature: AppFeature<InsightsRoutes> = {
  tabRoots: {Insights: InsightsTab},
  screens: {
    KpiCalls: {component: KpiCallsScreen, access: 'agent'},
    KpiComparison: {component: KpiComparisonScreen, access: 'agent'},
    Staffing: {component: StaffingScreen, access: 'supervisor'},
  },
  slots: {homeFigures: HomeFigures},
};
