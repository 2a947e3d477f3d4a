import type {AppFeature} from '@core/registry';

export type DialpadRoutes = {Dialpad: {phone?: string} | undefined};

export const dialpadFeature: AppFeature<DialpadRoutes> = {};
