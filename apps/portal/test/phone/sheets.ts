// The native modules that show a system sheet or hold one value. Tests set their replies.
import type { ImagePickerResponse } from 'react-native-image-picker';
import { disk } from './disk';

export const gallery = {
  reply: { didCancel: true } as ImagePickerResponse,
  /** The picker hands the app a temporary copy of the chosen image. */
  choose(image: Buffer) {
    disk.files.set('file:///tmp/picked', image);
    gallery.reply = { assets: [{ uri: 'file:///tmp/picked' }] };
  },
};

/** As the library reports them. It gives the region 419 as UN. */
export const locales = { tags: ['en-US'] };

export const shareSheet = jest.fn();
export const androidCalendar = jest.fn();
export const clipboard = jest.fn();

export function resetSheets() {
  gallery.reply = { didCancel: true };
  shareSheet.mockReset().mockResolvedValue({ success: true, message: 'OK' });
  androidCalendar.mockReset().mockResolvedValue({ action: 'dismissedAction' });
  clipboard.mockReset();
  locales.tags = ['en-US'];
}

export const sheetModules = {
  ImagePicker: {
    launchImageLibrary: (_options: object, done: (reply: object) => void) => done(gallery.reply),
  },
  RNShare: { open: shareSheet, isBase64File: async () => false, getConstants: () => ({}) },
  RNCDatePicker: { open: androidCalendar },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCClipboard: { setString: clipboard },
  RNLocalize: {
    getLocales: () => locales.tags.map(tag => ({ languageTag: tag.replace('-419', '-UN') })),
  },
};
