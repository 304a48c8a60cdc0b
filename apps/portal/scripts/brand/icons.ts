import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Brand } from '../../src/config/brand';

const ICON_GROUND = '#ffffff';
const CLEAR = '#00000000';

interface Icon {
  file: string;
  size: number;
  /** The share of the side that the logo takes. */
  fill: number;
  /** The App Store refuses an icon with an alpha channel, and launchers paint clear pixels black. */
  opaque?: boolean;
}

const RES = 'android/app/src/main/res';
const XCASSETS = 'ios/Portal/Images.xcassets';

/** Android gets its highest density alone, and scales it down. */
const ICONS: Icon[] = [
  { file: `${RES}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, fill: 0.66, opaque: true },
  { file: `${RES}/mipmap-xxxhdpi/ic_launcher_foreground.png`, size: 432, fill: 0.42 },
  { file: `${RES}/drawable-xxxhdpi/ic_notification.png`, size: 96, fill: 0.92 },
  { file: `${RES}/drawable-xxxhdpi/launch_logo.png`, size: 400, fill: 1 },
  { file: `${XCASSETS}/AppIcon.appiconset/icon.png`, size: 1024, fill: 0.66, opaque: true },
  { file: `${XCASSETS}/SplashScreenLogo.imageset/logo@3x.png`, size: 300, fill: 1 },
  { file: 'src/assets/logo.png', size: 144, fill: 1 },
  { file: 'web/public/icons/favicon.png', size: 48, fill: 1 },
  { file: 'web/public/icons/apple-touch-icon.png', size: 180, fill: 0.66, opaque: true },
  { file: 'web/public/icons/icon-192.png', size: 192, fill: 0.72, opaque: true },
  { file: 'web/public/icons/icon-512.png', size: 512, fill: 0.72, opaque: true },
  { file: 'web/public/icons/maskable-512.png', size: 512, fill: 0.56, opaque: true },
];

/** In an SVG logo, `currentColor` becomes the brand colour. */
async function readLogo(root: string, brand: Brand): Promise<Buffer> {
  const logo = await readFile(path.join(root, brand.logo));
  return path.extname(brand.logo).toLowerCase() === '.svg'
    ? Buffer.from(logo.toString().replaceAll('currentColor', brand.colour))
    : logo;
}

async function draw(logo: Buffer, { size, fill, opaque }: Icon): Promise<Buffer> {
  const side = Math.round(size * fill);
  const mark = sharp(logo).resize(side, side, { fit: 'contain', background: CLEAR }).png();
  const background = opaque ? ICON_GROUND : CLEAR;
  const icon = await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: await mark.toBuffer() }])
    .png()
    .toBuffer();
  return (opaque ? sharp(icon).removeAlpha().png() : sharp(icon).png({ palette: true })).toBuffer();
}

/** Every icon, by its path in the app's folder. */
export async function drawIcons(root: string, brand: Brand): Promise<Record<string, Buffer>> {
  const logo = await readLogo(root, brand);
  const drawn = await Promise.all(ICONS.map(async icon => [icon.file, await draw(logo, icon)]));
  return Object.fromEntries(drawn);
}
