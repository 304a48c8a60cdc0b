// The proof reader's process. It is sent a JPEG, and answers with its lines of words.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

const WIDTH = 1000;
const WIDE_WIDTH = 1500;
const MOST_HEIGHT = 3200;
const MOST_TILT = 12;
/** A word with a digit is read a second time, unless the first reading is this confident. */
const CONFIDENT = 93;
const MOST_SECOND_LOOKS = 16;

sharp.cache(false);
sharp.concurrency(1);

const open = ({ data, info: { width, height } }) =>
  sharp(data, { raw: { width, height, channels: 1 } });
const pixels = image => image.greyscale().raw().toBuffer({ resolveWithObject: true });
const portable = ({ data, info }) =>
  Buffer.concat([Buffer.from(`P5 ${info.width} ${info.height} 255\n`), data]);

/** Dark on white, whatever the ground: dark mode, a coloured band or a shadow on paper. */
async function inkOf(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  const fit = {
    width: height < 1.5 * width ? WIDE_WIDTH : WIDTH,
    height: MOST_HEIGHT,
    fit: 'inside',
  };
  const grey = await pixels(sharp(jpeg).resize(fit));
  const small = await pixels(open(grey).resize({ width: 125, height: 400, fit: 'inside' }));
  const smooth = await pixels(open(small).median(13));
  const ground = await pixels(
    open(smooth).resize(grey.info.width, grey.info.height, { fit: 'fill' }),
  );
  const apart = grey.data.map((shade, at) => Math.abs(shade - ground.data[at]));
  const counts = new Uint32Array(256);
  for (const value of apart) counts[value]++;
  let strongest = 255;
  for (let seen = 0; strongest > 40 && seen < apart.length / 150;) seen += counts[strongest--];
  const data = apart.map(
    value => 255 - Math.min(255, Math.max(0, value - strongest / 8) * (330 / strongest)),
  );
  return { data, info: grey.info };
}

/** The angle at which the ink falls most sharply into rows. */
function tiltOf({ data, info: { width, height } }) {
  const points = [];
  for (let y = 0; y < height; y += 1)
    for (let x = y % 5; x < width; x += 5) if (data[y * width + x] < 128) points.push(x, y);
  let best = { degrees: 0, sharpness: 0 };
  for (let degrees = -MOST_TILT; degrees <= MOST_TILT; degrees += 0.25) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Uint32Array(height + 2 * width);
    for (let at = 0; at < points.length; at += 2)
      rows[(points[at + 1] - points[at] * slope + width) >> 1]++;
    const sharpness = rows.reduce((sum, count) => sum + count * count, 0);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}

async function upright(ink) {
  const degrees = tiltOf(ink);
  return Math.abs(degrees) < 0.5
    ? ink
    : pixels(open(ink).rotate(-degrees, { background: 'white' }));
}

// Without a path, the library would download its data.
const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
const starting = createWorker('eng', OEM.LSTM_ONLY, {
  langPath: join(data, '4.0.0_best_int'),
  cacheMethod: 'none',
});

async function recognise(image, mode) {
  const options = { tessedit_pageseg_mode: mode, user_defined_dpi: '300', tessedit_do_invert: '0' };
  const reply = await (await starting).recognize(portable(image), options, { blocks: true });
  const lines = (reply.data.blocks ?? []).flatMap(block =>
    block.paragraphs.flatMap(one => one.lines),
  );
  return lines.map(line =>
    line.words.map(({ text, confidence, bbox }) => ({ text, confidence, ...bbox })),
  );
}

/** Reads one word by itself, at another size and `stretch` times as wide, which seldom repeats a mistake. */
async function lookAt(ink, { x0, y0, x1, y1 }, stretch) {
  const [left, top] = [Math.max(0, x0 - 5), Math.max(0, y0 - 5)];
  const width = Math.min(ink.info.width, x1 + 5) - left;
  const height = Math.min(ink.info.height, y1 + 5) - top;
  const wide = Math.min(2000, Math.ceil((width * stretch * 48) / height));
  const word = open(ink)
    .extract({ left, top, width, height })
    .resize(wide, 48, { fit: 'fill' })
    .extend({ top: 12, bottom: 12, left: 24, right: 24, background: 'white' });
  const words = (await recognise(await pixels(word), PSM.SINGLE_LINE)).flat();
  return words.map(({ text }) => text).join('');
}

const apartFromOnes = text => text.replace(/[^\p{L}\d]|1/gu, '');
const findsOnes = (first, later) =>
  later.includes('11') && apartFromOnes(first) === apartFromOnes(later);

/** Where the second look differs, a third may side with the first. Two looks overrule it only to add a one. */
async function lookAgain(ink, word) {
  // Stretching parts ones, and makes other letters read twice.
  const stretches = word.text.includes('1') ? [1.55, 1.8] : [1, 1.2];
  word.again = await lookAt(ink, word, stretches[0]);
  if (word.again === word.text) return;
  const third = await lookAt(ink, word, stretches[1]);
  if (third === word.text) word.again = third;
  else if (third === word.again && findsOnes(word.text, third)) word.text = third;
}

/** Two ones in a row are easily read as one, and confidently. */
const isDoubtful = ({ text, confidence }) =>
  /\d/.test(text) && (confidence < CONFIDENT || /1\d|\d1/.test(text));

async function read(jpeg) {
  const ink = await upright(await inkOf(jpeg));
  const lines = await recognise(ink, PSM.SINGLE_BLOCK);
  const doubtful = lines.flat().filter(isDoubtful);
  for (const word of doubtful.slice(0, MOST_SECOND_LOOKS)) await lookAgain(ink, word);
  return lines;
}

// A failure ends the process, which the server sees.
process.on('message', async jpeg => process.send(await read(jpeg)));
process.on('disconnect', () => process.exit());
