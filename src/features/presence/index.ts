import type {AppFeature} from '@core/registry';

import {PresenceBackground} from './components/PresenceBackground';

export {PermissionBanner} from './components/PermissionBanner';
export {PresenceBanners} from './components/PresenceBanners';
export {StatusControl} from './components/StatusControl';
export {getDisplayedStatus} from './getDisplayedStatus';
export {useAgentStatus} from './hooks/useAgentStatus';
export {useCallDevice} from './hooks/useCallDevice';

export type PresenceRoutes = {};

export const presenceFeature: AppFeature<PresenceRoutes> = {
  slots: {background: PresenceBackground},
};
