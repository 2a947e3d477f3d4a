// Renders assets/logo.svg into the launcher, notification and splash icons of both platforms.
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

interface IconSpec {
  /** Edge length of the image, in density-independent pixels. */
  size: number;
  logoSize: number;
  /** Corner radius of the brand-colored background. Without it the background is transparent. */
  backgroundRadius?: number;
}

const BRAND_COLOR = '#2563EB';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_ICONS = [
  {type: 'mipmap', name: 'ic_launcher', size: 48, logoSize: 48, backgroundRadius: 11},
  {type: 'mipmap', name: 'ic_launcher_round', size: 48, logoSize: 42, backgroundRadius: 24},
  {type: 'mipmap', name: 'ic_launcher_foreground', size: 108, logoSize: 66},
  {type: 'drawable', name: 'ic_notification', size: 24, logoSize: 34},
  {type: 'drawable', name: 'bootsplash_logo', size: 288, logoSize: 160},
];
const IOS_ASSETS = 'ios/Dialtide/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_APP_ICON = {size: 1024, logoSize: 1024, backgroundRadius: 0};
const IOS_SPLASH_LOGO = {size: 160, logoSize: 160};

function buildIconSvg(logoSvg: string, icon: IconSpec, scale: number): string {
  const {size, logoSize, backgroundRadius} = icon;
  const offset = (size - logoSize) / 2;
  const fill = backgroundRadius === undefined ? 'none' : BRAND_COLOR;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
      width="${size * scale}" height="${size * scale}">
    <rect width="${size}" height="${size}" rx="${backgroundRadius ?? 0}" fill="${fill}"/>
    <svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}">${logoSvg}</svg>
  </svg>`;
}

async function writeIcon(outputPath: string, icon: IconSpec, scale: number): Promise<void> {
  const logoSvg = await readFile('assets/logo.svg', 'utf8');
  const image = sharp(Buffer.from(buildIconSvg(logoSvg, icon, scale)));
  // App Store Connect rejects an app icon that has an alpha channel.
  if (icon === IOS_APP_ICON) {
    image.removeAlpha();
  }
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function main(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const icon of ANDROID_ICONS) {
      await writeIcon(`${ANDROID_RESOURCES}/${icon.type}-${density}/${icon.name}.png`, icon, scale);
    }
  }
  for (const scale of IOS_SCALES) {
    const outputPath = `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`;
    await writeIcon(outputPath, IOS_SPLASH_LOGO, scale);
  }
  await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, IOS_APP_ICON, 1);
}

void main();
