import type {ServerFeature} from '../server';

export const voicemailFeature: ServerFeature = {};
