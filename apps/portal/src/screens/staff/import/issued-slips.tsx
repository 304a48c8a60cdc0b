import { SPREADSHEET_LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { Text } from '../../../components/text';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useAppDispatch } from '../../../hooks/use-store';
import { importApi } from '../../../store/import-api';
import { space } from '../../../theme/theme';
import { JobProgress } from '../spreadsheets/job-progress';
import { useAction } from '../spreadsheets/use-action';
import { useDownload } from './use-download';
import type { Slips } from './use-slips';

const { slipsPerPdf } = SPREADSHEET_LIMITS;

/** The progress of a run of slips, and then the one chance to save them. */
export function IssuedSlips({ slips }: { slips: Slips }): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const download = useDownload();
  const action = useAction();
  const [saved, setSaved] = useState<string[]>([]);
  const { issued, running, error, unfinished } = slips;
  const parts = Array.from({ length: Math.ceil(issued.length / slipsPerPdf) }, (_, index) => {
    const from = index * slipsPerPdf;
    const to = Math.min(from + slipsPerPdf, issued.length);
    return { from, to, name: `${t('slips.fileName')}-${from + 1}-${to}.pdf` };
  });
  const unsaved = parts.some(({ name }) => !saved.includes(name));
  useDiscardGuard(running || unsaved, slips.forget);

  async function save({ from, to, name }: (typeof parts)[number]): Promise<void> {
    const call = importApi.endpoints.slipsPdf.initiate(issued.slice(from, to), { track: false });
    if (await download(name, 'application/pdf', await dispatch(call).unwrap()))
      setSaved(names => [...names, name]);
  }

  async function finish(): Promise<void> {
    const question = {
      title: t('slips.unsavedTitle'),
      message: t('slips.once'),
      confirmLabel: t('common:discard.confirm'),
      danger: true,
    };
    if (!unsaved || (await confirm(question))) slips.forget();
  }

  return (
    <Card title={t('slips.title')} gap={space.m}>
      {running ? (
        <>
          <JobProgress label={t('slips.running')} {...slips.progress} />
          <Text variant="detail" tone="quiet">
            {t('slips.stay')}
          </Text>
        </>
      ) : (
        <>
          <Text>{t('slips.ready', { count: issued.length })}</Text>
          {parts.length > 0 && <Banner tone="warning" message={t('slips.once')} />}
          <Banner tone="bad" message={error ?? action.error} />
          {unfinished && <Button label={t('slips.resume')} onPress={slips.resume} />}
          {parts.map(part => (
            <Button
              key={part.name}
              icon="download"
              variant={unfinished ? 'secondary' : 'primary'}
              label={
                parts.length > 1
                  ? t('slips.downloadPart', { from: part.from + 1, to: part.to })
                  : t('slips.download')
              }
              busy={action.busy === part.name}
              onPress={() => action.run(part.name, () => save(part))}
            />
          ))}
          <Button variant="plain" label={t('common:action.done')} onPress={finish} />
        </>
      )}
    </Card>
  );
}
