import type {ServerFeature} from '../server';

export const numberFeature: ServerFeature = {};
