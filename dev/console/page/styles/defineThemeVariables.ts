import {kebabCase} from 'es-toolkit';

import {darkTheme, lightTheme} from '@shared/theme/themes';

/** Exposes the app's palette as CSS variables, such as --colors-text-secondary and --tints-danger. */
export function defineThemeVariables(): void {
  for (const group of ['colors', 'tints', 'indicators'] as const) {
    const darkColors: Record<string, string> = darkTheme[group];
    for (const [name, lightColor] of Object.entries(lightTheme[group])) {
      document.documentElement.style.setProperty(
        `--${group}-${kebabCase(name)}`,
        `light-dark(${lightColor}, ${darkColors[name]})`,
      );
    }
  }
}
