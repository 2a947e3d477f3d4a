import type {ServerFeature} from '../server';

export const callFeature: ServerFeature = {};
