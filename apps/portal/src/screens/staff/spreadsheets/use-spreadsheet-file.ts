import {
  SPREADSHEET_LIMITS,
  type SpreadsheetLayout,
  type SpreadsheetPreview,
  VALUE_QUESTIONS,
} from '@portal/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickTable } from '../../../platform/files';
import type { PickedFile } from '../../../platform/files/types';
import { isApiError } from '../../../services/http';
import type { SpreadsheetUpload } from '../../../store/spreadsheet-requests';

export const FILE_MEGABYTES = SPREADSHEET_LIMITS.fileBytes / 1024 / 1024;

export interface SpreadsheetFile<Preview extends SpreadsheetPreview = SpreadsheetPreview> {
  /** The file as last read, with the layout that gave this preview. */
  current: { upload: SpreadsheetUpload; preview: Preview } | undefined;
  reading: boolean;
  error: string | undefined;
  /** Every needed column is chosen and every question answered. */
  settled: boolean;
  choose: () => void;
  change: (layout: SpreadsheetLayout) => void;
  clear: () => void;
}

/** A picked file and its preview. The server keeps nothing, so each change sends the file again. */
export function useSpreadsheetFile<Preview extends SpreadsheetPreview>(
  branchId: string,
  read: (upload: SpreadsheetUpload) => Promise<Preview>,
): SpreadsheetFile<Preview> {
  const { t } = useTranslation('spreadsheets');
  const [current, setCurrent] = useState<SpreadsheetFile<Preview>['current']>();
  const [reading, setReading] = useState(false);
  const [error, setError] = useState<string>();
  const latest = useRef<SpreadsheetUpload>(undefined);

  async function show(file: PickedFile, layout: SpreadsheetLayout): Promise<void> {
    const upload = (latest.current = { branchId, file, layout });
    setReading(true);
    setError(undefined);
    const outcome = await read(upload).catch((failure: unknown) =>
      isApiError(failure) ? failure.message : t('file.unreadable'),
    );
    if (latest.current !== upload) return;
    setReading(false);
    if (typeof outcome !== 'string') return setCurrent({ upload, preview: outcome });
    latest.current = current?.upload;
    setError(outcome);
  }

  async function choose(): Promise<void> {
    const picked = await pickTable();
    if (picked.status !== 'picked') return;
    if (picked.file.size <= SPREADSHEET_LIMITS.fileBytes) return show(picked.file, {});
    setError(t('file.tooLarge', { megabytes: FILE_MEGABYTES }));
  }

  const preview = reading ? undefined : current?.preview;
  return {
    current,
    reading,
    error,
    settled: preview?.missingColumns === null && preview.questions.every(({ answer }) => answer),
    choose: () => void choose().catch(() => setError(t('file.unreadable'))),
    change(layout) {
      if (!latest.current) return;
      const earlier = latest.current.layout;
      const merged = { ...earlier, ...layout };
      for (const about of VALUE_QUESTIONS) merged[about] = { ...earlier[about], ...layout[about] };
      void show(latest.current.file, merged);
    },
    clear() {
      latest.current = undefined;
      setCurrent(undefined);
      setReading(false);
      setError(undefined);
    },
  };
}
