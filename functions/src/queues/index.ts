import type {ServerFeature} from '../server';

export const queueFeature: ServerFeature = {};
