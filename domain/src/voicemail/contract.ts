import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {telephonyResultSchemas} from '../telephony';
import type {Voicemail} from './voicemail';

const voicemailInput = z.object({voicemailId: idSchema});

export const voicemailCommands = {
  getVoicemailUrl: defineCommand({
    access: 'agent',
    input: voicemailInput,
    output: telephonyResultSchemas.getRecordingUrl,
  }),
  setVoicemailHandled: defineCommand({
    access: 'agent',
    input: voicemailInput.extend({isHandled: z.boolean()}),
  }),
};

export interface VoicemailCollections {
  voicemails: Voicemail;
}
