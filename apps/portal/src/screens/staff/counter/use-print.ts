import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { useAppDispatch, useAppSelector } from '../../../hooks/use-store';
import { printPdfs } from '../../../platform/print';
import { isApiError } from '../../../services/http';
import { preferencesChanged } from '../../../store/preferences';
import { recordUrl } from '../../../store/staff-requests';

const WIDTHS_MM = { a4: 210, roll: 80 };
export type Paper = keyof typeof WIDTHS_MM;
export const PAPERS = Object.keys(WIDTHS_MM) as Paper[];

export interface Printer {
  /** The paper that this device last printed on. */
  usual: Paper;
  busy: Paper | undefined;
  print: (paper: Paper) => Promise<void>;
}

export function usePrint(receiptIds: string[]): Printer {
  const { t } = useTranslation('staff');
  const dispatch = useAppDispatch();
  const loadBytes = useLoadBytes();
  const usual = useAppSelector(state => state.preferences.paper) ?? 'a4';
  const [busy, setBusy] = useState<Paper>();

  async function print(paper: Paper): Promise<void> {
    if (busy || receiptIds.length === 0) return;
    setBusy(paper);
    dispatch(preferencesChanged({ paper }));
    try {
      const files = receiptIds.map(id =>
        loadBytes(`${recordUrl('/receipts', id, 'pdf')}?paper=${paper}`),
      );
      await printPdfs(await Promise.all(files), WIDTHS_MM[paper]);
    } catch (error) {
      showToast(isApiError(error) ? error.message : t('print.failed'), 'bad');
    } finally {
      setBusy(undefined);
    }
  }

  return { usual, busy, print };
}
