import sharp from 'sharp';

const file = (buffer: Buffer, mimeType = 'image/jpeg') => ({
  name: `receipt.${mimeType.split('/')[1]}`,
  mimeType,
  buffer,
});

export type ReceiptFile = ReturnType<typeof file>;

/** A page of small print, with a red square in its top left corner. */
function printedPage(width: number, height: number, fontSize: number) {
  const lines = Array.from({ length: Math.floor(height / fontSize / 2) }, (_, line) => {
    const text = `Transfer ${804211 + line * 7919} to account 0012 3456 78 of 25.00 USD`;
    return `<text x="${width / 12}" y="${(line + 1) * fontSize * 2}">${text}</text>`;
  });
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      font-family="sans-serif" font-size="${fontSize}">
      <rect width="100%" height="100%" fill="#f4f1ea"/>${lines.join('')}
      <rect width="${width / 8}" height="${width / 8}" fill="red"/></svg>`),
  );
}

export const plainReceipt = async () => file(await printedPage(600, 800, 18).jpeg().toBuffer());

/** 600 by 800 when upright. It is stored on its side, as a phone held upright stores it. */
export async function sidewaysReceipt() {
  const upright = await printedPage(600, 800, 18).png().toBuffer();
  return file(await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer());
}

/** 12 megapixels, with the grain of a camera's sensor, which is what makes a photo large. */
export async function cameraReceipt() {
  const size = { width: 3000, height: 4000 };
  const noise = { type: 'gaussian', mean: 128, sigma: 14 } as const;
  const grain = await sharp({ create: { ...size, channels: 3, background: 'grey', noise } })
    .raw()
    .toBuffer();
  const page = printedPage(size.width, size.height, 48).composite([
    { input: grain, raw: { ...size, channels: 3 }, blend: 'hard-light' },
  ]);
  return file(await page.jpeg({ quality: 95 }).toBuffer());
}

export const longScreenshot = async () =>
  file(await printedPage(1080, 9000, 32).png().toBuffer(), 'image/png');

/** The start of a HEIC file, which no browser but Safari decodes. */
export const unreadableReceipt = () =>
  file(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'image/heic');

/** Whether a picture has its red square at the top left, where an upright one has it. */
export async function isUpright(picture: Buffer) {
  const corner = sharp(picture).extract({ left: 8, top: 8, width: 1, height: 1 });
  const [red = 0, green = 255] = await corner.raw().toBuffer();
  return red > 200 && green < 80;
}
