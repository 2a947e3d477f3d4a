import type {AppFeature} from '@core/registry';

import {CallAlertBanner, GlobalAlertBanner} from './components/AlertBanners';
import {AlertNotifications} from './components/AlertNotifications';
import {AlertsScreen} from './screens/AlertsScreen';

export {useOpenAlerts} from './hooks/useOpenAlerts';
export {formatAlertHeadline, SEVERITY_STYLES, sortByUrgency} from './services/formatAlert';
export {getLiveCallRoute} from './services/getLiveCallRoute';

export type AlertsRoutes = {
  Alerts: undefined;
};

export const alertsFeature: AppFeature<AlertsRoutes> = {
  screens: {Alerts: {component: AlertsScreen, access: 'supervisor'}},
  slots: {
    background: AlertNotifications,
    globalBanner: GlobalAlertBanner,
    callContext: CallAlertBanner,
  },
};
