import { printAsync } from 'expo-print';
import { fileCache } from '../files/cache';
import type { PrintPdfs } from './types';

/** The code with which iOS reports that its dialog was closed. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export const printPdfs: PrintPdfs = async files => {
  for (const bytes of files) {
    // Android reads the file after the call has returned, so it stays in the cache.
    const { uri } = fileCache.put({ name: 'receipt.pdf', mimeType: 'application/pdf', bytes });
    await printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED) throw error;
    });
  }
};
