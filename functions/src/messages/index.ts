import type {ServerFeature} from '../server';

export const messageFeature: ServerFeature = {};
