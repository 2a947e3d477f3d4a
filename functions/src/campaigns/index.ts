import type {ServerFeature} from '../server';
import {cancelCampaign, pauseCampaign, resumeCampaign} from './campaignControls';
import {previewCampaign} from './previewCampaign';
import {restartOverdueCampaigns, runCampaign} from './runCampaign';
import {scheduleCampaign} from './scheduleCampaign';

export const campaignFeature: ServerFeature = {
  commandHandlers: {
    cancelCampaign,
    pauseCampaign,
    previewCampaign,
    resumeCampaign,
    scheduleCampaign,
  },
  timerHandlers: {runCampaign},
  reconcileState: restartOverdueCampaigns,
};
