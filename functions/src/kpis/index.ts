import type {ServerFeature} from '../server';

export const kpiFeature: ServerFeature = {};
