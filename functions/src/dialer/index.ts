import type {ServerFeature} from '../server';

export {loadLeadListContactIds} from './loadLeadListContactIds';

export const dialerFeature: ServerFeature = {};
