import { Platform } from 'react-native';
import { copyText } from '../../src/platform/clipboard';
import { pickTable, saveFile } from '../../src/platform/files';
import { forgetDeviceData } from '../../src/platform/files/forget';
import { shareFile } from '../../src/platform/files/share';
import { disk } from '../phone/disk';
import { clipboard, shareSheet } from '../phone/sheets';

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
  it('writes the file where the customer chooses', async () => {
    disk.picked = 'content://documents/tree';
    expect(await saveFile(receipt)).toBe('done');
    if (Platform.OS === 'ios') expect(shareSheet.mock.calls[0][0].saveToFiles).toBe(true);
    else expect(disk.read(`${disk.picked}/Receipt-N-0042.pdf`).toString()).toBe('%PDF-1.7');
  });

  it('reports a cancelled picker', async () => {
    shareSheet.mockRejectedValue(Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' }));
    expect(await saveFile(receipt)).toBe('cancelled');
  });
});

it('attaches a picked table with a type, which Android requires of every file part', async () => {
  expect(await pickTable()).toEqual({ status: 'cancelled' });
  disk.picked = 'content://downloads/customers.csv';
  disk.files.set(disk.picked, Buffer.from('name\n'));
  const outcome = await pickTable();
  const form = new FormData();
  if (outcome.status === 'picked') outcome.file.appendTo(form, 'file');
  expect(form.getAll('file')).toEqual([
    { uri: disk.picked, name: 'customers.csv', type: 'application/octet-stream' },
  ]);
});

it('copies text', async () => {
  await copyText('0042');
  expect(clipboard).toHaveBeenCalledWith('0042');
});
