import sharp from 'sharp';

/**
 * A photo with a dark band along its top, stored on its side with EXIF orientation 6.
 * Grain makes it heavy, and keeps the server's reader looking for text.
 */
export async function sidewaysPhoto(width = 600, height = 800, grain = 0) {
  const band = { width, height: height / 4, channels: 3, background: 'black' } as const;
  const noise = { type: 'gaussian', mean: 200, sigma: grain } as const;
  const upright = await sharp({ create: { ...band, height, noise } })
    .composite([{ input: { create: band }, top: 0, left: 0 }])
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 92 })
    .toBuffer();
}

export async function isUpright(image: Buffer) {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const [topLeft, topRight, bottom] = [data[0]!, data[info.width - 1]!, data.at(-1)!];
  return topLeft < 50 && topRight < 50 && bottom > 120;
}

export const NOT_AN_IMAGE = Buffer.from('....ftypheic, cut off');
