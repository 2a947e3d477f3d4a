import type {PropsWithChildren} from 'react';

import {useHasRole} from '@core/session';

import {DashboardScreen} from '../screens/DashboardScreen';

export function DashboardHome({children}: PropsWithChildren) {
  return useHasRole('supervisor') ? <DashboardScreen /> : children;
}
