import type {ServerFeature} from '../server';

export const campaignFeature: ServerFeature = {};
