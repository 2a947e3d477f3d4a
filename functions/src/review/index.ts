import type {ServerFeature} from '../server';

export const reviewFeature: ServerFeature = {};
