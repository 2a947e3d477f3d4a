import type {ServerFeature} from '../server';

export const billingFeature: ServerFeature = {};
