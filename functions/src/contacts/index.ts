import type {ServerFeature} from '../server';

export const contactFeature: ServerFeature = {};
