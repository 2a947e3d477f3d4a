import type {ServerFeature} from '../server';

export const monitoringFeature: ServerFeature = {};
