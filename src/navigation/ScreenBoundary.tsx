import type {PropsWithChildren} from 'react';

import {diagnosticLogged, useAppDispatch} from '@core/store';
import {ErrorBoundary} from '@shared/components';

/** Confines a rendering error to one screen, so that a call in progress continues. */
export function ScreenBoundary({routeName, children}: PropsWithChildren<{routeName: string}>) {
  const dispatch = useAppDispatch();
  const logCrash = () => dispatch(diagnosticLogged({type: 'screenCrashed', subject: routeName}));
  return <ErrorBoundary onError={logCrash}>{children}</ErrorBoundary>;
}

export function renderScreenLayout({route, children}: PropsWithChildren<{route: {name: string}}>) {
  return <ScreenBoundary routeName={route.name}>{children}</ScreenBoundary>;
}
