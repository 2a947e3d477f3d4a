import {buildCampaignContent} from '@dev/builders/campaigns';
import {TEST_TIME} from '@dev/builders/workspace';

import {
  getCampaignBodyError,
  getCampaignScheduleError,
  resolveCampaignPeriod,
} from './campaignContent';

describe('the start time', () => {
  it.each([
    ['2027-01-12T15:04', 'campaignTooSoon'],
    ['2027-01-12T15:05', undefined],
    ['2027-03-28T01:30', 'campaignTimeNonexistent'],
  ])('at %s in London has the error %s', (localTime, errorCode) => {
    const error = getCampaignScheduleError(buildCampaignContent({localTime}), TEST_TIME);

    expect(error?.code).toBe(errorCode);
  });

  it('is the first occurrence of a repeated local time', () => {
    const {scheduledAt} = resolveCampaignPeriod(
      buildCampaignContent({localTime: '2027-10-31T01:30'}),
    );

    expect(scheduledAt).toBe(Date.parse('2027-10-31T01:30+01:00'));
  });
});

describe('the body', () => {
  it.each(['{nickname}', '{{first_name}}', '{first_name', '{}'])('cannot contain %s', tag => {
    expect(getCampaignBodyError(`Hi ${tag}, welcome`)).toMatchObject({
      code: 'unknownMergeTag',
      params: {tag},
    });
  });

  it('is limited to 1,600 characters', () => {
    expect(getCampaignBodyError('a'.repeat(1600))).toBeNull();
    expect(getCampaignBodyError('a'.repeat(1601))?.code).toBe('messageTooLong');
  });
});
