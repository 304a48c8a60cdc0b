import { DEFAULT_COLOUR, type Palette, paletteFor, type Scheme } from '@portal/contract';
import type { InstallationRow } from '../../db/tables/installation';
import type { Db, Tables } from '../../db/types';

/** The address changes with the picture, so that it can be cached for good. */
export function logoPath({ logoVersion }: InstallationRow): string | null {
  return logoVersion && `/api/portal/logo?v=${logoVersion}`;
}

export async function readLogo(db: Db): Promise<Tables['logos'] | null> {
  return (await db.selectFrom('logos').selectAll().executeTakeFirst()) ?? null;
}

export function paletteOf({ colour }: InstallationRow, scheme: Scheme): Palette {
  return paletteFor(scheme, colour ?? DEFAULT_COLOUR);
}
