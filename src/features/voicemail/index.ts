import type {AppFeature} from '@core/registry';

export type VoicemailRoutes = {};

export const voicemailFeature: AppFeature<VoicemailRoutes> = {};
