import {z} from 'zod';

import {idSchema, nameSchema, type EpochMs} from '../common';
import {MAX_LEAD_LIST_SIZE, MAX_LEAD_LIST_TAG_COUNT} from './dialer.config';
import {contactTagSchema} from '../contacts/contactFields';

export interface LeadList {
  id: string;
  name: string;
  /** May name contacts that have since been deleted. */
  contactIds: string[];
  /** Only this session can be unfinished. */
  latestSessionId: string | null;
  createdBy: string;
  createdAt: EpochMs;
}

/** The list receives contactIds and every contact that has one of the tags when it is saved. */
export const leadListFieldsSchema = z
  .object({
    name: nameSchema,
    tags: z.array(contactTagSchema).max(MAX_LEAD_LIST_TAG_COUNT),
    contactIds: z.array(idSchema).max(MAX_LEAD_LIST_SIZE),
  })
  .refine(({tags, contactIds}) => tags.length + contactIds.length > 0, {
    path: ['tags'],
    error: 'leadListEmpty',
  });
export type LeadListFields = z.infer<typeof leadListFieldsSchema>;
