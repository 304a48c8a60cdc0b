import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../components/read';
import { showToast } from '../components/toast';
import { saveFile } from '../platform/files';
import { shareFile } from '../platform/files/share';
import type { ApiError } from '../services/http';
import { useBackOnline } from './use-back-online';
import { useLoadBytes } from './use-load-bytes';

type Use = 'download' | 'share';

export interface Pdf {
  download: () => void;
  share: () => void;
  busy: Use | undefined;
}

interface Loaded {
  /** Without the extension. */
  name: string;
  bytes: ArrayBuffer;
  /** Said in place of the usual confirmation. */
  warning?: string;
}

/** Loads a file ahead of its use, and again when `version` changes. */
export function useBytes(version: string, load: () => Promise<ArrayBuffer>): Read<ArrayBuffer> {
  const [attempt, setAttempt] = useState(0);
  const wanted = `${version} ${attempt}`;
  const [reply, setReply] = useState<{ wanted: string; data?: ArrayBuffer; error?: ApiError }>();
  const loadNow = useEffectEvent(load);
  useEffect(() => {
    let current = true;
    loadNow().then(
      data => current && setReply({ wanted, data }),
      (error: ApiError) => current && setReply({ wanted, error }),
    );
    return () => {
      current = false;
    };
  }, [wanted]);
  const { data, error } = reply?.wanted === wanted ? reply : {};
  const refresh = (): void => setAttempt(attempt + 1);
  useBackOnline(() => error && refresh());
  return {
    data,
    error,
    fresh: data !== undefined,
    updatedAt: undefined,
    refreshing: false,
    refresh,
  };
}

/** Saves or shares the PDF that `load` gives. It rejects with an `ApiError`. */
export function usePdfFrom(load: (use: Use) => Promise<Loaded>): Pdf {
  const { t } = useTranslation('pay');
  const [busy, setBusy] = useState<Use>();

  async function run(use: Use): Promise<void> {
    setBusy(use);
    try {
      const { name, bytes, warning } = await load(use);
      const file = { name: `${name}.pdf`, mimeType: 'application/pdf', bytes };
      const outcome = await (use === 'share' ? shareFile(file) : saveFile(file));
      if (outcome === 'failed') showToast(t(`file.${use}Failed`), 'bad');
      else if (warning) showToast(warning, 'warning');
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

/** Saves or shares the PDF at an API path as `name`.pdf. */
export function usePdf(path: string, name: string): Pdf {
  const loadBytes = useLoadBytes();
  return usePdfFrom(async () => ({ name, bytes: await loadBytes(path) }));
}
