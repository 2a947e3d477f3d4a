import type {AppFeature} from '@core/registry';

import {HistoryMirror} from './components/HistoryMirror';
import {HistoryPane} from './screens/HistoryPane';

export {CallRow} from './components/CallRow';
export {useMirroredCall} from './hooks/useMirroredCall';
export {describeCallResult, getDispositionLabel} from './services/describeCall';

export type HistoryRoutes = {};

export const historyFeature: AppFeature<HistoryRoutes> = {
  tabSegments: [
    {
      tab: 'Calls',
      id: 'history',
      labelKey: 'history.title',
      minimumRole: 'agent',
      component: HistoryPane,
    },
  ],
  slots: {background: HistoryMirror},
};
