import type {ServerFeature} from '../server';

export const dialerFeature: ServerFeature = {};
