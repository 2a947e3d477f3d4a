import type {AppFeature} from '@core/registry';
import type {CrmSystem, CrmValues} from '@domain';

import {CallCrmCard} from './components/CrmCard';
import {ConnectIntegrationScreen} from './screens/ConnectIntegrationScreen';
import {IntegrationDetailScreen} from './screens/IntegrationDetailScreen';
import {IntegrationsScreen} from './screens/IntegrationsScreen';

export {CrmCard} from './components/CrmCard';

export type IntegrationsRoutes = {
  Integrations: undefined;
  IntegrationDetail: {system: CrmSystem};
  ConnectIntegration: {system: CrmSystem; location?: CrmValues};
};

export const integrationsFeature: AppFeature<IntegrationsRoutes> = {
  screens: {
    Integrations: {
      component: IntegrationsScreen,
      access: 'admin',
      settingsRow: {
        section: 'workspace',
        labelKey: 'integrations.title',
        icon: 'puzzle-outline',
        tone: 'accent',
      },
    },
    IntegrationDetail: {component: IntegrationDetailScreen, access: 'admin'},
    ConnectIntegration: {
      component: ConnectIntegrationScreen,
      access: 'admin',
      presentation: 'modal',
    },
  },
  slots: {callContext: CallCrmCard},
};
