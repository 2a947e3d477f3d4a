import type {AppFeature} from '@core/registry';

import {audioSlice} from './audioSlice';
import {CallBackground} from './components/CallBackground';
import {CallReturnBar} from './components/CallReturnBar';
import {CallScreen} from './screens/CallScreen';

export {AudioRouteControl, MuteControl} from './components/AudioControls';
export {CallControl} from './components/CallControl';
export {CallingBlockBanner} from './components/CallingBlockBanner';
export {ViewContactButton} from './components/ViewContactButton';
export {getCustomerName} from './getCustomerName';
export {getCustomerTimezone} from './getCustomerTimezone';
export {useAudioControls} from './hooks/useAudioControls';
export {useAudioLeg} from './hooks/useAudioLeg';
export {useStartCall} from './hooks/useStartCall';
export {useUsableCallerId} from './hooks/useUsableCallerId';

export type CallRoutes = {
  Call: {callId: string};
};

export const callFeature: AppFeature<CallRoutes> = {
  screens: {Call: {component: CallScreen, access: 'agent', presentation: 'modal'}},
  slots: {background: CallBackground, globalBanner: CallReturnBar},
  reducers: {[audioSlice.name]: audioSlice.reducer},
};
