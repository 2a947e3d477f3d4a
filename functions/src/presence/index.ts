import type {ServerFeature} from '../server';

export const presenceFeature: ServerFeature = {};
