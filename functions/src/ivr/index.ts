import type {ServerFeature} from '../server';

export const ivrFeature: ServerFeature = {};
