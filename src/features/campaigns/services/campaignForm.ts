import type {Control} from 'react-hook-form';

import {
  campaignContentSchema,
  campaignScheduleSchema,
  getCampaignBodyError,
  getCampaignScheduleError,
  type CampaignContent,
  type CampaignSchedule,
  type EpochMs,
} from '@domain';

export type CampaignControl = Control<CampaignContent, unknown, CampaignContent>;

/** Returns null until a start time has been chosen. */
export function getSchedule(content: CampaignSchedule): CampaignSchedule | null {
  return campaignScheduleSchema.safeParse(content).data ?? null;
}

/** Adds the checks that scheduleCampaign makes, so that each error appears beside its field. */
export function createCampaignFormSchema(getNow: () => EpochMs) {
  return campaignContentSchema.superRefine(
    (content, context) => {
      const schedule = getSchedule(content);
      const errorsByField = {
        localTime: schedule && getCampaignScheduleError(schedule, getNow()),
        body: getCampaignBodyError(content.body),
      };
      for (const [field, error] of Object.entries(errorsByField)) {
        if (error) {
          context.addIssue({
            code: 'custom',
            path: [field],
            message: error.code,
            params: error.params,
          });
        }
      }
    },
    {when: () => true},
  );
}
