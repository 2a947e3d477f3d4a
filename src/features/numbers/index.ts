import type {AppFeature} from '@core/registry';

import {BuyNumberScreen} from './screens/BuyNumberScreen';
import {NumberDetailScreen} from './screens/NumberDetailScreen';
import {NumbersScreen} from './screens/NumbersScreen';

export type NumbersRoutes = {
  Numbers: undefined;
  BuyNumber: undefined;
  NumberDetail: {numberId: string};
};

export const numbersFeature: AppFeature<NumbersRoutes> = {
  screens: {
    Numbers: {
      component: NumbersScreen,
      access: 'admin',
      settingsRow: {
        section: 'callHandling',
        labelKey: 'numbers.title',
        icon: 'pound',
        tone: 'primary',
      },
    },
    BuyNumber: {component: BuyNumberScreen, access: 'admin'},
    NumberDetail: {component: NumberDetailScreen, access: 'admin'},
  },
};
