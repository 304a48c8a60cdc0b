import type { Db } from '../../db/types';
import { paletteOf, readLogo } from '../installation/brand';
import { readInstallation } from '../installation/queries';

export interface DocumentBrand {
  /** Reads at 4.5:1 on paper and on `tint`. */
  ink: string;
  tint: string;
  /** A data address, by which pdfkit embeds a picture once however often it is drawn. */
  logo: string | null;
}

/** Today's colour and logo, on documents of any age. */
export async function documentBrand(db: Db): Promise<DocumentBrand> {
  const { brand, brandTint } = paletteOf(await readInstallation(db), 'light');
  const logo = await readLogo(db);
  return { ink: brand, tint: brandTint, logo: logo && `data:image/png;base64,${logo.png}` };
}
