import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { saveFile } from '../../../platform/files';

/** Saves fetched bytes as a file, and gives whether that happened. A failure rejects with its message. */
export function useDownload(): (
  name: string,
  mimeType: string,
  bytes: ArrayBuffer,
) => Promise<boolean> {
  const { t } = useTranslation('spreadsheets');
  return async (name, mimeType, bytes) => {
    const outcome = await saveFile({ name, mimeType, bytes });
    if (outcome === 'failed') throw new Error(t('file.notSaved'));
    if (outcome === 'done') showToast(t('file.saved', { name }));
    return outcome === 'done';
  };
}
