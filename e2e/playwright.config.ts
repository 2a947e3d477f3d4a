import {defineConfig} from '@playwright/test';

import {findChromium} from '../dev/stack/prerequisites';

const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-gpu',
  '--allow-loopback-in-peer-connection',
  // The omnibox pop-ups would start an extra renderer process for every phone.
  '--disable-features=WebRtcHideLocalIpsWithMdns,WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
];

export default defineConfig({
  // DIALTIDE_BASE_PORT names a stack that is already running, such as 9400 for npm run dev.
  globalSetup: process.env.DIALTIDE_BASE_PORT ? undefined : './support/globalSetup.ts',
  tsconfig: '../tsconfig.json',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  reportSlowTests: null,
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGS},
  },
  projects: [
    {name: 'flows', testDir: './flows'},
    // Reduce Motion makes the app skip its animations, so that no capture shows one half done.
    {name: 'screenshots', testDir: './screens', use: {contextOptions: {reducedMotion: 'reduce'}}},
  ],
});
