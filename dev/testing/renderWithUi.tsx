import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';

import {UiProvider} from '@shared/components/UiProvider';

import {fakeNativeComponents} from './app/fakes/fakeNativeComponents';

function UiWrapper({children}: PropsWithChildren) {
  return (
    <UiProvider appearance="light" nativeComponents={fakeNativeComponents}>
      {children}
    </UiProvider>
  );
}

/** Renders a component that needs no store, services or navigator. */
export function renderWithUi(element: ReactElement) {
  return render(element, {wrapper: UiWrapper});
}
