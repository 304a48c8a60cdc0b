import type { Page } from '@playwright/test';
import { press } from './staff';

/** Presses a button that opens the file picker, and picks a file with this content. */
export async function chooseFile(page: Page, content: string | Buffer, button = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({
    name: 'january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** Presses a button that saves a file, and gives its bytes. */
export async function savedBy(page: Page, button: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return Buffer.concat(await (await download.createReadStream()).toArray());
}
