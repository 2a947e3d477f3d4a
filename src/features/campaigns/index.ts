import type {AppFeature} from '@core/registry';

import {CampaignDetailScreen} from './screens/CampaignDetailScreen';
import {CampaignEditorScreen} from './screens/CampaignEditorScreen';
import {CampaignsPane} from './screens/CampaignsPane';

export type CampaignsRoutes = {
  CampaignDetail: {campaignId: string};
  /** Edits campaignId, or a copy of it. Without it, starts a campaign for the contacts with tag. */
  CampaignEditor: {campaignId?: string; isCopy?: boolean; tag?: string};
};

export const campaignsFeature: AppFeature<CampaignsRoutes> = {
  screens: {
    CampaignDetail: {component: CampaignDetailScreen, access: 'supervisor'},
    CampaignEditor: {component: CampaignEditorScreen, access: 'admin', presentation: 'modal'},
  },
  tabSegments: [
    {
      tab: 'Messages',
      id: 'campaigns',
      labelKey: 'campaigns.title',
      minimumRole: 'supervisor',
      component: CampaignsPane,
    },
  ],
};
