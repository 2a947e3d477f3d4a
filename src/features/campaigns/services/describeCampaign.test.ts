import {buildCampaign} from '@dev/builders/campaigns';
import {TEST_TIME} from '@dev/builders/workspace';

import {describeCampaign} from './describeCampaign';

it.each([
  [true, '40 left to send'],
  [false, 'Paused while preparing the texts'],
])('describes a paused campaign with isAudienceComplete %s', (isAudienceComplete, expected) => {
  const campaign = buildCampaign({state: 'paused', isAudienceComplete, counts: {queued: 40}});

  expect(describeCampaign(campaign, TEST_TIME)).toBe(expected);
});
