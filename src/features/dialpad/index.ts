import type {AppFeature} from '@core/registry';

import {DialpadButton} from './components/DialpadButton';
import {DialpadScreen} from './screens/DialpadScreen';

export type DialpadRoutes = {Dialpad: {phone?: string} | undefined};

export const dialpadFeature: AppFeature<DialpadRoutes> = {
  screens: {Dialpad: {component: DialpadScreen, access: 'agent', presentation: 'modal'}},
  slots: {floatingAction: DialpadButton},
};
