import type {ServerFeature} from '../server';

export const accountFeature: ServerFeature = {};
