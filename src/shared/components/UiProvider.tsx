import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';

import {i18n} from '@shared/i18n';
import {NativeComponentsContext, type NativeComponents} from '@shared/nativeComponents';
import {ThemeProvider, type AppearancePreference} from '@shared/theme';

import {OverlayProvider} from './overlays/OverlayProvider';

interface UiProviderProps extends PropsWithChildren {
  appearance: AppearancePreference;
  nativeComponents: NativeComponents;
}

/** Provides everything that the shared components read. Requires a SafeAreaProvider ancestor. */
export function UiProvider({appearance, nativeComponents, children}: UiProviderProps) {
  return (
    <I18nextProvider i18n={i18n}>
      <NativeComponentsContext value={nativeComponents}>
        <ThemeProvider appearance={appearance}>
          <OverlayProvider>{children}</OverlayProvider>
        </ThemeProvider>
      </NativeComponentsContext>
    </I18nextProvider>
  );
}
