import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../components/read';
import { showToast } from '../components/toast';
import { saveFile } from '../platform/files';
import { shareFile } from '../platform/files/share';
import type { ApiError } from '../services/http';
import { useLoadBytes } from './use-load-bytes';

type Use = 'download' | 'share';

export interface Pdf {
  download: () => void;
  share: () => void;
  busy: Use | undefined;
}

/** Fetches a PDF ahead of its use. It is fetched again when `version` changes. */
export function usePdfBytes(path: string, version?: unknown): Read<ArrayBuffer> {
  const loadBytes = useLoadBytes();
  const [attempt, setAttempt] = useState(0);
  const wanted = `${path} ${String(version)} ${attempt}`;
  const [reply, setReply] = useState<{ wanted: string; data?: ArrayBuffer; error?: ApiError }>();
  useEffect(() => {
    let current = true;
    loadBytes(path).then(
      data => current && setReply({ wanted, data }),
      (error: ApiError) => current && setReply({ wanted, error }),
    );
    return () => {
      current = false;
    };
  }, [loadBytes, path, wanted]);
  const { data, error } = reply?.wanted === wanted ? reply : {};
  return {
    data,
    error,
    fresh: data !== undefined,
    updatedAt: undefined,
    refreshing: false,
    refresh: () => setAttempt(attempt + 1),
  };
}

/**
 * Saves or shares a PDF as `name`.pdf. Pass `fetched` where there is a Share button, since Safari
 * refuses a share that starts long after the press.
 */
export function usePdf(path: string, name: string, fetched?: ArrayBuffer): Pdf {
  const { t } = useTranslation('pay');
  const loadBytes = useLoadBytes();
  const [busy, setBusy] = useState<Use>();

  async function run(use: Use): Promise<void> {
    setBusy(use);
    try {
      const bytes = fetched ?? (await loadBytes(path));
      const file = { name: `${name}.pdf`, mimeType: 'application/pdf', bytes };
      const outcome = await (use === 'share' ? shareFile(file) : saveFile(file));
      if (outcome === 'failed') showToast(t(`file.${use}Failed`), 'bad');
      else if (outcome === (use === 'share' ? 'saved' : 'done'))
        showToast(t('file.saved', { name: file.name }));
    } catch (error) {
      showToast((error as ApiError).message, 'bad');
    } finally {
      setBusy(undefined);
    }
  }

  return { busy, download: () => void run('download'), share: () => void run('share') };
}
