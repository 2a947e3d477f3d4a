import type {ServerFeature} from '../server';

export const callbackFeature: ServerFeature = {};
