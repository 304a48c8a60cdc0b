import { formatMoney } from '@portal/contract';
import { localeFor } from '../../src/i18n/i18n';
import { copyText } from '../../src/platform/clipboard';
import { pickTable, saveFile } from '../../src/platform/files';
import { forgetDeviceData } from '../../src/platform/files/forget';
import { shareFile } from '../../src/platform/files/share';
import { disk } from '../phone/disk';
import { documents, DOWNLOADS } from '../phone/documents';
import { clipboard, locales, shareSheet } from '../phone/sheets';

const bytes = Uint8Array.from(Buffer.from('%PDF-1.7')).buffer;
const receipt = { name: 'Receipt N/0042.pdf', mimeType: 'application/pdf', bytes };

describe('sharing', () => {
  it('hands over a named file, which a sign-out removes', async () => {
    expect(await shareFile(receipt)).toBe('done');
    const { url, urls = [url] } = shareSheet.mock.calls[0][0];
    expect(urls).toEqual([expect.stringMatching(/^file:.*\/Receipt-N-0042\.pdf$/)]);
    expect(disk.read(urls[0]).toString()).toBe('%PDF-1.7');
    await forgetDeviceData();
    expect(disk.files.size).toBe(0);
  });

  it('tells a dismissed sheet from an error', async () => {
    shareSheet.mockResolvedValueOnce({ success: false }).mockRejectedValueOnce(new Error('No app'));
    expect([await shareFile(receipt), await shareFile(receipt)]).toEqual(['cancelled', 'failed']);
  });
});

describe('saving', () => {
  it('writes the file where the customer chooses, Downloads included, and keeps no copy', async () => {
    documents.folder = DOWNLOADS;
    expect(await saveFile(receipt)).toBe('done');
    expect([...disk.files.keys()]).toEqual([`${DOWNLOADS}/Receipt-N-0042.pdf`]);
    expect(disk.read(`${DOWNLOADS}/Receipt-N-0042.pdf`).toString()).toBe('%PDF-1.7');
  });

  it('tells a cancelled dialog from a file that could not be written', async () => {
    expect(await saveFile(receipt)).toBe('cancelled');
    Object.assign(documents, { folder: DOWNLOADS, writeError: 'No space left on device' });
    expect(await saveFile(receipt)).toBe('failed');
  });
});

it('attaches a picked table under its name, with the type that Android requires', async () => {
  expect(await pickTable()).toEqual({ status: 'cancelled' });
  const uri = documents.offer('customers.csv', Buffer.from('name\n'));
  const outcome = await pickTable();
  expect(outcome).toMatchObject({ file: { name: 'customers.csv', size: 5 } });
  const form = new FormData();
  if (outcome.status === 'picked') outcome.file.appendTo(form, 'file');
  expect(form.getAll('file')).toEqual([
    { uri, name: 'customers.csv', type: 'application/octet-stream' },
  ]);
});

it('formats Latin American Spanish as Latin America does', () => {
  locales.tags = ['es-419', 'en-US'];
  const dollars = { currency: 'USD', currencyDigits: 2 };
  expect(localeFor('es')).toBe('es-419');
  expect(formatMoney(129_950, dollars, localeFor('es'))).toContain('1,299.50');
});

it('copies text', async () => {
  await copyText('0042');
  expect(clipboard).toHaveBeenCalledWith('0042');
});
