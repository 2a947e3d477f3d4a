import {z} from 'zod';

import {idSchema, MINUTES_PER_DAY, nameSchema, timezoneSchema} from '../common';
import {countrySchema} from '../phone';
import {NO_DISPOSITION_ID} from './workspace';

export const MAX_HELP_TEXT_LENGTH = 320;
const MAX_DISPOSITION_LABEL_LENGTH = 40;

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

export const newWorkspaceSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  defaultCountry: countrySchema,
});

export const sendWindowSchema = z
  .object({startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema})
  .refine(({startMinute, endMinute}) => startMinute < endMinute, {
    path: ['endMinute'],
    message: 'sendWindowEmpty',
  });

/** The fields of Workspace and WorkspaceSettings that an admin edits directly. */
export const workspaceFieldsSchema = newWorkspaceSchema.extend({
  blockedCountries: z.array(countrySchema).max(250),
  sendWindow: sendWindowSchema,
  helpText: z.string().trim().min(1).max(MAX_HELP_TEXT_LENGTH),
  recording: z.object({isEnabled: z.boolean(), playsNotice: z.boolean()}),
});
export type WorkspaceFields = z.infer<typeof workspaceFieldsSchema>;

export const dispositionSchema = z.object({
  id: idSchema.refine(id => id !== NO_DISPOSITION_ID, 'invalidId'),
  label: z.string().trim().min(1).max(MAX_DISPOSITION_LABEL_LENGTH),
  isConversion: z.boolean(),
  isArchived: z.boolean(),
});
