import type {AppFeature} from '@core/registry';

import {CallDetailScreen} from './screens/CallDetailScreen';

export {SentimentBadge} from './components/SentimentBadge';
export {TrainingNeedsCard} from './components/TrainingNeedsCard';
export {TranscriptLineText} from './components/TranscriptLineText';
export {useLiveTranscript} from './hooks/useLiveTranscript';
export {buildTranscriptLines} from './services/buildTranscriptLines';

export type CallDetailRoutes = {
  /** startMs selects the transcript segment to open at. */
  CallDetail: {callId: string; startMs?: number};
};

export const callDetailFeature: AppFeature<CallDetailRoutes> = {
  screens: {CallDetail: {component: CallDetailScreen, access: 'agent'}},
};
