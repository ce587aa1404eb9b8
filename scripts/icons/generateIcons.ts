import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

type Icon = { path: string; svg: string; sizePx: number; isOpaque?: boolean };

/** The logo is a 64-unit square: one rounded `rect` behind the white paths of the mark. */
const LOGO_PATH = 'assets/logo.svg';
const ANDROID_RESOURCES_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSETS_DIRECTORY = 'ios/Patiowright/Images.xcassets';

const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_SIZES_DP = { launcher: 48, adaptive: 108, notification: 24, splash: 240 };
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZE_PX = 1024;
const IOS_LAUNCH_LOGO_SIZE_PT = 96;
const EMAIL_LOGO = { path: 'server/static/logo.png', sizePx: 96 };

/** Keeps the mark inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_VIEW_BOX = '-22 -22 108 108';
const NOTIFICATION_VIEW_BOX = '9 9 46 46';

function removeBackground(svg: string): string {
  return svg.replace(/<rect [^>]*\/>/, '');
}

function setAttribute(svg: string, name: string, value: string | number): string {
  return svg.replace(new RegExp(` ${name}="[^"]*"`), ` ${name}="${value}"`);
}

function listAndroidIcons(logo: string): Icon[] {
  const adaptiveMark = setAttribute(removeBackground(logo), 'viewBox', ADAPTIVE_VIEW_BOX);
  const notificationMark = setAttribute(removeBackground(logo), 'viewBox', NOTIFICATION_VIEW_BOX);
  const resources = [
    { type: 'mipmap', name: 'ic_launcher', svg: logo, sizeDp: ANDROID_SIZES_DP.launcher },
    { type: 'mipmap', name: 'ic_launcher_foreground', svg: adaptiveMark, sizeDp: ANDROID_SIZES_DP.adaptive },
    { type: 'drawable', name: 'ic_notification', svg: notificationMark, sizeDp: ANDROID_SIZES_DP.notification },
    { type: 'drawable', name: 'ic_splash', svg: adaptiveMark, sizeDp: ANDROID_SIZES_DP.splash },
  ];
  return Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(([density, scale]) =>
    resources.map(({ type, name, svg, sizeDp }) => ({
      path: `${ANDROID_RESOURCES_DIRECTORY}/${type}-${density}/${name}.png`,
      svg,
      sizePx: sizeDp * scale,
    })),
  );
}

function listIosIcons(logo: string): Icon[] {
  // iOS rounds the corners itself, and the App Store rejects a default icon with an alpha channel.
  const appIcons = [
    { name: 'icon', svg: setAttribute(logo, 'rx', 0), isOpaque: true },
    { name: 'icon-dark', svg: removeBackground(logo), isOpaque: false },
    { name: 'icon-tinted', svg: removeBackground(logo), isOpaque: true },
  ].map(({ name, ...icon }) => ({
    ...icon,
    path: `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/${name}.png`,
    sizePx: IOS_ICON_SIZE_PX,
  }));
  const launchLogos = IOS_SCALES.map(scale => ({
    path: `${IOS_ASSETS_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
    svg: logo,
    sizePx: IOS_LAUNCH_LOGO_SIZE_PT * scale,
  }));
  return [...appIcons, ...launchLogos];
}

async function writeIcon({ path, svg, sizePx, isOpaque = false }: Icon): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg)).resize(sizePx, sizePx).flatten(isOpaque).png().toFile(path);
}

async function generateIcons(): Promise<void> {
  const logo = await readFile(LOGO_PATH, 'utf8');
  const icons = [...listAndroidIcons(logo), ...listIosIcons(logo), { ...EMAIL_LOGO, svg: logo }];
  await Promise.all(icons.map(writeIcon));
  console.log(`Wrote ${icons.length} images from ${LOGO_PATH}`);
}

void generateIcons();
