import type {AppFeature} from '@core/registry';

import {CallbackReminders} from './components/CallbackReminders';
import {CallbacksSection} from './components/CallbacksSection';
import {CallbackHistoryScreen} from './screens/CallbackHistoryScreen';

export {CallbackRow, NoCallbacksRow} from './components/CallbackRow';
export {CallbackSheet} from './components/CallbackSheet';
export {useCallbackNow, useOpenCallbacks} from './hooks/useOpenCallbacks';
export {CallbacksSection};

export type CallbacksRoutes = {
  CallbackHistory: undefined;
};

export const callbacksFeature: AppFeature<CallbacksRoutes> = {
  screens: {CallbackHistory: {component: CallbackHistoryScreen, access: 'agent'}},
  slots: {background: CallbackReminders, homeSection: CallbacksSection},
};
