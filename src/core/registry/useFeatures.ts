import {createContext, useContext} from 'react';

import {hasRole} from '@domain';

import type {AppFeature, ScreenAccess, ScreenDefinition} from './AppFeature';
import type {RouteName} from './routes';

export const FeaturesContext = createContext<AppFeature[]>([]);

export function useFeatures(): AppFeature[] {
  return useContext(FeaturesContext);
}

function hasAccess(granted: ScreenAccess, required: ScreenAccess): boolean {
  if (granted === 'signedOut' || granted === 'signedIn' || required === 'signedOut') {
    return granted === required;
  }
  return required === 'signedIn' || hasRole(granted, required);
}

export function useAccessibleScreens(access: ScreenAccess) {
  return useFeatures()
    .flatMap(({screens = {}}) => Object.entries<ScreenDefinition>(screens))
    .map(([name, definition]) => ({name: name as RouteName, ...definition}))
    .filter(screen => hasAccess(access, screen.access));
}
