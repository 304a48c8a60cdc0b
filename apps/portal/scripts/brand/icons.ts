import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Brand } from '../../src/config/brand';

export const ICON_GROUND = '#ffffff';
const CLEAR = '#00000000';

export interface Icon {
  file: string;
  size: number;
  /** The share of the side that the logo takes. */
  fill: number;
  /** The App Store refuses an icon with an alpha channel, and launchers paint clear pixels black. */
  opaque?: boolean;
}

export const WEB_ICONS: Icon[] = [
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
  return (opaque ? sharp(icon).removeAlpha() : sharp(icon)).png({ palette: true }).toBuffer();
}

export async function writeIcons(root: string, brand: Brand, icons: Icon[]): Promise<void> {
  const logo = await readLogo(root, brand);
  for (const icon of icons) {
    const file = path.join(root, icon.file);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, await draw(logo, icon));
  }
}
