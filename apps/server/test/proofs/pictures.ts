import sharp from 'sharp';
import { bankPicture } from '../../src/demo/bank-picture';

/** A made-up bank's confirmation. Every one has the same template. */
export const receipt = ({
  amount = '$25.00',
  date = '5 January 2027',
  reference = 'TRX-804211',
} = {}) =>
  bankPicture({
    bank: 0,
    amount,
    rows: [
      ['To account', '0012 3456 78'],
      ['Date', date],
      ['Reference', reference],
      ['Fee', '$1.00'],
      ['Available balance', '$9,417.63'],
    ],
  });

/** As a chat app would pass it on. */
export const forwarded = (photo: Buffer) =>
  sharp(photo).resize(450).jpeg({ quality: 55 }).toBuffer();
