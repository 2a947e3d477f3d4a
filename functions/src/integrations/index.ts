import type {ServerFeature} from '../server';

export const integrationFeature: ServerFeature = {};
