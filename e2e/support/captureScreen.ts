import path from 'node:path';

import type {CDPSession, Page, ViewportSize} from '@playwright/test';
import {sumBy} from 'es-toolkit';
import sharp from 'sharp';

import {PROJECT_ROOT} from '@dev/stack/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEVICES: Device[] = [
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
];
const SHEET_GAP = 16;
const SHEET_BACKGROUND = '#808080';

interface Device {
  viewport: ViewportSize;
  insets: {top: number; bottom: number};
}

/** A dropdown measures its anchor only when it opens, so each device must open it anew. */
interface AnchoredMenu {
  openMenu: () => Promise<void>;
  closeMenu: () => Promise<void>;
}

interface Capture extends ViewportSize {
  image: Buffer;
}

/** Resolves once the DOM has not changed for 150 ms, or after 1.5 s on a screen that animates. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const startTime = performance.now();
    let lastChangeTime = startTime;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      lastChangeTime = performance.now();
      stableFrameCount = 0;
    });
    observer.observe(document.body, {attributes: true, childList: true, subtree: true});

    // The frame count keeps a stalled renderer from passing as a stable one.
    const isStable = () => stableFrameCount >= 6 && performance.now() - lastChangeTime >= 150;
    while (!isStable() && performance.now() - startTime < 1500) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}

async function emulateDevice(page: Page, session: CDPSession, {viewport, insets}: Device) {
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  // An open action sheet adapts to a new window height only on its next layout, so resize twice.
  await page.setViewportSize({...viewport, width: viewport.width + 1});
  await waitForStableLayout(page);
  await page.setViewportSize(viewport);
}

async function captureVariants(
  page: Page,
  session: CDPSession,
  name: string,
  menu?: AnchoredMenu,
): Promise<Capture[]> {
  const captures: Capture[] = [];
  for (const device of DEVICES) {
    const {viewport} = device;
    await emulateDevice(page, session, device);
    if (menu) {
      await waitForStableLayout(page);
      await menu.openMenu();
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await waitForStableLayout(page);
      const fileName = `${viewport.width}x${viewport.height}-${colorScheme}.png`;
      const image = await page.screenshot({path: path.join(OUTPUT_DIRECTORY, name, fileName)});
      captures.push({image, ...viewport});
    }
    await menu?.closeMenu();
  }
  return captures;
}

async function writeSheet(captures: Capture[], name: string): Promise<void> {
  const getLeftEdge = (index: number) =>
    SHEET_GAP + sumBy(captures.slice(0, index), ({width}) => width + SHEET_GAP);
  const width = getLeftEdge(captures.length);
  const height = Math.max(...captures.map(capture => capture.height)) + 2 * SHEET_GAP;

  await sharp({create: {width, height, channels: 3, background: SHEET_BACKGROUND}})
    .composite(
      captures.map(({image}, index) => ({input: image, left: getLeftEdge(index), top: SHEET_GAP})),
    )
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

/**
 * Captures the page's current state on a large and a small phone, light and dark, with their
 * safe-area insets. Writes the four images to .screenshots/<name>/ and a sheet of all four to
 * .screenshots/<name>.png.
 */
export async function captureScreen(page: Page, name: string, menu?: AnchoredMenu): Promise<void> {
  const originalViewport = page.viewportSize()!;
  const session = await page.context().newCDPSession(page);

  await writeSheet(await captureVariants(page, session, name, menu), name);

  await page.emulateMedia({colorScheme: 'light'});
  await emulateDevice(page, session, {viewport: originalViewport, insets: {top: 0, bottom: 0}});
  await session.detach();
  await waitForStableLayout(page);
}
