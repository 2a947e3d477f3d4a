import type {ServerFeature} from '../server';

export const teamFeature: ServerFeature = {};
